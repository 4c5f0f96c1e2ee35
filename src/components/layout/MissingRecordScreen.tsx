import type { ReactElement } from 'react';
import { EmptyState } from '../primitives/EmptyState';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

/** Replaces a screen whose record a sync has removed. */
export function MissingRecordScreen(text: { title: string; message: string }): ReactElement {
  return (
    <ScrollScreen header={<StackHeader title={null} />}>
      <EmptyState icon="sync-outline" {...text} />
    </ScrollScreen>
  );
}
