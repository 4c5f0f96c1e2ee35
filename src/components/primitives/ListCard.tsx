import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../../theme/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between them. For short lists: it does not virtualize. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={tw`overflow-hidden px-0 py-1`}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
