import type { FieldsOf, RecordWrite } from '../../src/modules/records/types';

export function writeEntry(id: string, fields: Partial<FieldsOf<'entries'>> = {}): RecordWrite {
  return {
    collection: 'entries',
    id,
    fields: {
      type: 'expense',
      amountMinor: 1_000,
      date: '2026-03-10',
      note: '',
      streamId: null,
      categoryId: null,
      hoursHundredths: null,
      taxRateSource: null,
      taxRateBps: 0,
      emergencyShareBps: 0,
      taxReservedMinor: 0,
      emergencyReservedMinor: 0,
      affectsBalance: true,
      billId: null,
      billMonth: null,
      ...fields,
    },
  };
}

export function deleteEntry(id: string): RecordWrite {
  return { collection: 'entries', id, fields: null };
}

export function writeSetting(id: string, value: FieldsOf<'settings'>['value']): RecordWrite {
  return { collection: 'settings', id, fields: { value } };
}

export function writeStream(id: string, name = 'Acme'): RecordWrite {
  const fields = { name, icon: 'briefcase', hourlyRateMinor: null, taxRateBps: null };
  return { collection: 'streams', id, fields: { ...fields, isArchived: false } };
}
