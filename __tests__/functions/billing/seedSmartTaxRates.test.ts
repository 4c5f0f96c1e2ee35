import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { smartTaxTableSchema } from '../../../src/modules/records/smartTaxRates';
import { setUpFirestore } from './support/firestore';

const { firestore, projectId } = setUpFirestore();

function runSeedScript(...args) {
  return promisify(execFile)('npm', ['run', 'seed:smart-tax', '--', ...args], { env: process.env });
}

test('the script writes a valid table for each currency to the given project', async () => {
  await runSeedScript('--project', projectId);
  const { docs } = await firestore.collection('smartTaxRates').get();
  expect(docs.map(document => [document.id, smartTaxTableSchema.parse(document.data())])).toEqual([
    ['BRL', { currency: 'BRL', rates: [{ rateBps: 2000, effectiveFrom: '2026-01-01' }] }],
    ['INR', { currency: 'INR', rates: [{ rateBps: 1000, effectiveFrom: '2026-04-01' }] }],
  ]);
});

test('the script prints its usage without --project', async () => {
  await expect(runSeedScript()).rejects.toThrow('Usage: npm run seed:smart-tax');
});
