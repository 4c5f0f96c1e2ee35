import { useState, type ReactElement } from 'react';
import type { EntryFormParams, StackScreenProps } from '../../navigation/routes';
import { EntryEditor } from './EntryEditor';

export function EntryFormScreen({ route }: StackScreenProps<'EntryForm'>): ReactElement {
  // "Save and add another" remounts the editor, which gives it a new record id and focuses the amount.
  const [{ params, editorKey }, setEditor] = useState({ params: route.params, editorKey: 0 });
  const addAnother = (presets: EntryFormParams): void =>
    setEditor({ params: presets, editorKey: editorKey + 1 });
  return <EntryEditor key={editorKey} params={params} onAddAnother={addAnother} />;
}
