import type { IsoDate } from '../dates/types';

/** What a reminder is about. `date` is the bill's due date or the day that a recap covers. */
export type ReminderSubject =
  { type: 'bill'; date: IsoDate; billId: string } | { type: 'recap'; date: IsoDate };

const ID_PATTERN = /^(?:recap|bill:(.+)):(\d{4}-\d{2}-\d{2})$/;

/** A bill's id includes its due date, so a bill that is moved gets a new reminder. */
export function formatReminderId(subject: ReminderSubject): string {
  return subject.type === 'bill'
    ? `bill:${subject.billId}:${subject.date}`
    : `recap:${subject.date}`;
}

/** Undefined for an `id` that `formatReminderId` did not produce. */
export function parseReminderId(id: string): ReminderSubject | undefined {
  const [, billId, date] = ID_PATTERN.exec(id) ?? [];
  if (date === undefined) return undefined;
  return billId === undefined ? { type: 'recap', date } : { type: 'bill', date, billId };
}
