import type { ReactElement } from 'react';
import { ListCard } from '../primitives/ListCard';
import { ListRow } from '../primitives/ListRow';
import { Toggle } from '../primitives/Toggle';

interface ToggleFieldProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleField({ hint, ...toggleProps }: ToggleFieldProps): ReactElement {
  return (
    <ListCard>
      <ListRow title={toggleProps.label} subtitle={hint} control={<Toggle {...toggleProps} />} />
    </ListCard>
  );
}
