import type { z } from 'zod';
import type { metadataShape } from './fields';
import type { RECORD_SCHEMAS } from './schemas';

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

/** The fields of a record that an action sets; the store adds the metadata. */
export type FieldsOf<Name extends CollectionName> = Omit<
  RecordOf<Name>,
  keyof typeof metadataShape
>;

export type Stream = RecordOf<'streams'>;
export type Category = RecordOf<'categories'>;
export type Entry = RecordOf<'entries'>;
export type Bill = RecordOf<'bills'>;
export type Release = RecordOf<'releases'>;
export type Adjustment = RecordOf<'adjustments'>;
export type ExpectedPayment = RecordOf<'expectedPayments'>;

export type EntryType = Entry['type'];
export type ReserveKind = Release['kind'];

/** Creates or replaces one record, or deletes it when `fields` is null. An action is a list of these. */
export type RecordWrite = {
  [Name in CollectionName]: { collection: Name; id: string; fields: FieldsOf<Name> | null };
}[CollectionName];
