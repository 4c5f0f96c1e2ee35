import { sumMoneyTerms } from '../breakdown/evaluate';
import type { Figure } from '../breakdown/types';

/** The balance less tax and emergency held: `safeToSpend` without its bills term. */
export function calculateUnreservedBalance(safeToSpend: Figure): Figure {
  const terms = safeToSpend.terms.filter(({ id }) => id !== 'billsDue');
  return sumMoneyTerms('unreservedBalance', terms);
}
