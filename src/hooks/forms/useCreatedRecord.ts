import { useEffect, useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

/**
 * For a form that opens another form to create one of its options. Returns the function that
 * reserves the new record's id; `onCreated` runs once that id appears in `records`.
 */
export function useCreatedRecord(
  records: readonly { id: string }[],
  onCreated: (id: string) => void,
): () => string {
  const reservedIdRef = useRef<string | null>(null);

  useEffect(() => {
    const created = records.find(({ id }) => id === reservedIdRef.current);
    if (!created) return;
    reservedIdRef.current = null;
    onCreated(created.id);
  }, [records, onCreated]);

  return () => (reservedIdRef.current = generateUuid());
}
