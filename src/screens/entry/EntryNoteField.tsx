import type { ReactElement } from 'react';
import { NoteField } from '../../components/forms/NoteField';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import { useTextField } from '../../hooks/forms/useTextField';

/** Subscribes to the note by itself, so that a keystroke does not re-render the whole form. */
export function EntryNoteField({ control }: Pick<EntryForm, 'control'>): ReactElement {
  return <NoteField {...useTextField(control, 'note')} />;
}
