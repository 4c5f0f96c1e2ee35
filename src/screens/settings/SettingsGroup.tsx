import type { ReactElement, ReactNode } from 'react';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListCard } from '../../components/primitives/ListCard';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionHeader variant="overline" title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}
