import type { CollectionName } from '../../src/modules/records/types';
import type { Step } from './types';

/** Later than the sandbox's clock, so that the deletion wins the merge. */
const DELETION_TIME = Date.parse('2030-01-01');

/** Marks every server record of `collection` as deleted and starts a sync. */
export function deleteOnAnotherDevice(collection: CollectionName): Step {
  return ({ page }) =>
    page.evaluate(
      ([name, deletedAt]) => {
        const { accountStorages, server, billing } = window.sandbox;
        const [uid = ''] = accountStorages.keys();
        for (const { id, data } of server.listDocuments(uid, name)) {
          server.putDocument(uid, name, id, { ...Object(data), updatedAt: deletedAt, deletedAt });
        }
        return billing.emitUpdate();
      },
      [collection, DELETION_TIME] as const,
    );
}
