import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { seedSmartTaxRates } from './seedSmartTaxRates';

async function runSeed(): Promise<void> {
  const { project, database } = parseArgs({
    options: { project: { type: 'string' }, database: { type: 'string', default: '(default)' } },
  }).values;
  if (!project) {
    throw new Error('Usage: npm run seed:smart-tax -- --project <id> [--database <id>]');
  }
  await seedSmartTaxRates(getFirestore(initializeApp({ projectId: project }), database));
  console.log(`Wrote smartTaxRates: project=${project} database=${database}`);
}

runSeed().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
