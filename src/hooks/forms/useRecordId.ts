import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** The id of the record that a form edits. A new id is generated once, so a double tap saves one record. */
export function useRecordId(existingId?: string): string {
  const [id] = useState(() => existingId ?? generateUuid());
  return id;
}
