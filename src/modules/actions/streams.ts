import { findLastPaymentDate } from '../figures/cashFlow';
import { findStream } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { RecordWrite, Stream } from '../records/types';
import { omitMetadata, type RecordInput } from './records';

export type StreamInput = Omit<RecordInput<'streams'>, 'isArchived'>;

export function saveStream(ledger: Ledger, { id, ...fields }: StreamInput): RecordWrite[] {
  const isArchived = findStream(ledger, id)?.isArchived ?? false;
  return [{ collection: 'streams', id, fields: { ...fields, isArchived } }];
}

export function setStreamArchived(stream: Stream, isArchived: boolean): RecordWrite[] {
  return [
    { collection: 'streams', id: stream.id, fields: { ...omitMetadata(stream), isArchived } },
  ];
}

export function canDeleteStream(ledger: Ledger, streamId: string): boolean {
  return findLastPaymentDate(ledger, streamId) === undefined;
}

/** Archives the stream instead if it has payments, which a sync can add while a dialog is open. */
export function deleteStream(ledger: Ledger, stream: Stream): RecordWrite[] {
  return canDeleteStream(ledger, stream.id)
    ? [{ collection: 'streams', id: stream.id, fields: null }]
    : setStreamArchived(stream, true);
}
