import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ListCard } from './ListCard';

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

const PAGE_SIZE = 10;

/** A `ListCard` for a list that is usually short but has no limit. It mounts one page of rows at a time. */
export function PagedListCard<Item>({ items, renderRow }: PagedListCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
