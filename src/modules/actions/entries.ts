import type { Figure } from '../breakdown/types';
import type { IsoDate } from '../dates/types';
import { calculateSafeToSpend } from '../figures/safeToSpend';
import { overlayEntry } from '../ledger/overlayEntry';
import type { Ledger } from '../ledger/types';
import type { EntryType, FieldsOf, RecordWrite } from '../records/types';
import {
  calculateTakeHome,
  type PaymentAllocation,
  resolveAllocation,
} from '../reserves/allocation';
import type { TaxContext } from '../reserves/taxRate';
import { type BalanceAnswer, resolveAffectsBalance } from './balanceCheckpoint';

export interface ExpenseInput extends BalanceAnswer {
  id: string;
  amountMinor: number;
  date: IsoDate;
  note: string;
  categoryId: string | null;
}

/** The entry form's values. Those that do not apply to `type` are ignored. */
export interface EntryInput extends ExpenseInput {
  type: EntryType;
  streamId: string | null;
  hoursHundredths: number | null;
  isTaxExempt: boolean;
}

export interface EntryPreview {
  /** Null for an expense. */
  allocation: (PaymentAllocation & { takeHome: Figure }) | null;
  safeToSpend: Figure;
}

/** An edited expense keeps its link to a bill. */
export function buildExpenseFields(ledger: Ledger, input: ExpenseInput): FieldsOf<'entries'> {
  const stored = ledger.getEntry(input.id);
  return {
    type: 'expense',
    amountMinor: input.amountMinor,
    date: input.date,
    note: input.note,
    streamId: null,
    categoryId: input.categoryId,
    hoursHundredths: null,
    taxRateSource: null,
    taxRateBps: 0,
    emergencyShareBps: 0,
    taxReservedMinor: 0,
    emergencyReservedMinor: 0,
    affectsBalance: resolveAffectsBalance(ledger, input, stored),
    billId: stored?.billId ?? null,
    billMonth: stored?.billMonth ?? null,
  };
}

function buildEntry(
  ledger: Ledger,
  input: EntryInput,
  taxContext: TaxContext,
): { fields: FieldsOf<'entries'>; allocation: PaymentAllocation | null } {
  const expenseFields = buildExpenseFields(ledger, input);
  if (input.type === 'expense') return { fields: expenseFields, allocation: null };

  const allocation = resolveAllocation(ledger, input, taxContext);
  const { type, streamId, hoursHundredths } = input;
  const paymentFields = {
    type,
    streamId,
    hoursHundredths,
    categoryId: null,
    billId: null,
    billMonth: null,
  };
  return { fields: { ...expenseFields, ...paymentFields, ...allocation }, allocation };
}

/** Creates the entry `input.id`, or edits it if it exists. */
export function saveEntry(
  ledger: Ledger,
  input: EntryInput,
  taxContext: TaxContext,
): RecordWrite[] {
  const { fields } = buildEntry(ledger, input, taxContext);
  return [{ collection: 'entries', id: input.id, fields }];
}

/** What `saveEntry` would give, without writing anything. */
export function previewEntry(
  ledger: Ledger,
  input: EntryInput,
  taxContext: TaxContext,
  today: IsoDate,
): EntryPreview {
  const { fields, allocation } = buildEntry(ledger, input, taxContext);
  return {
    allocation: allocation && {
      ...allocation,
      takeHome: calculateTakeHome(input.amountMinor, allocation),
    },
    safeToSpend: calculateSafeToSpend(overlayEntry(ledger, input.id, fields), today).safeToSpend,
  };
}
