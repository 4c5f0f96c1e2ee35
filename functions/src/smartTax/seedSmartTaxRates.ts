import type { Firestore } from 'firebase-admin/firestore';
import type { SmartTaxTable } from '../../../src/modules/records/smartTaxRates';

/**
 * Flat starting estimates; docs/billing.md gives their basis. To change a rate, append one with a
 * later `effectiveFrom`, so that a backdated entry still gets the rate of its own date.
 */
const SMART_TAX_TABLES: readonly SmartTaxTable[] = [
  { currency: 'INR', rates: [{ rateBps: 1000, effectiveFrom: '2026-04-01' }] },
  { currency: 'BRL', rates: [{ rateBps: 2000, effectiveFrom: '2026-01-01' }] },
];

/** Overwrites `smartTaxRates/{currency}` for each supported currency, atomically. */
export async function seedSmartTaxRates(firestore: Firestore): Promise<void> {
  const batch = firestore.batch();
  for (const table of SMART_TAX_TABLES) {
    batch.set(firestore.collection('smartTaxRates').doc(table.currency), table);
  }
  await batch.commit();
}
