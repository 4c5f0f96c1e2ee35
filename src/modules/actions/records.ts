import type { CollectionName, FieldsOf, RecordOf, RecordWrite } from '../records/types';

/** A form's values with the record id that it generated when it opened. */
export type RecordInput<Name extends CollectionName> = FieldsOf<Name> & { id: string };

type Metadata = Pick<
  RecordOf<'entries'>,
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt' | 'revision'
>;

export function omitMetadata<Stored extends Metadata>(
  record: Stored,
): Omit<Stored, keyof Metadata> {
  const { id, createdAt, updatedAt, deletedAt, revision, ...fields } = record;
  return fields;
}

/**
 * Deletes one record and rewrites no other: references to it are resolved on read. A stream has its
 * own `deleteStream`.
 */
export function deleteRecord(
  collection: Exclude<CollectionName, 'settings' | 'streams'>,
  id: string,
): RecordWrite[] {
  return [{ collection, id, fields: null }];
}

export function saveCategory({ id, ...fields }: RecordInput<'categories'>): RecordWrite[] {
  return [{ collection: 'categories', id, fields }];
}

export function saveExpectedPayment({
  id,
  ...fields
}: RecordInput<'expectedPayments'>): RecordWrite[] {
  return [{ collection: 'expectedPayments', id, fields }];
}
