import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { useTheme } from '../../theme/theme';
import { CardRow } from '../primitives/CardRow';
import { LIST_BATCH_PROPS } from './listBatchProps';
import { useBottomPadding } from './useBottomPadding';

interface VirtualizedListCardProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** These scroll with the rows, above and below the card. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Looks like a `ListCard`, but scrolls, fills its `Screen` and mounts only the rows in view. */
export function VirtualizedListCard<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
}: VirtualizedListCardProps<Item>): ReactElement {
  const { tw } = useTheme();
  const paddingBottom = useBottomPadding();

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </CardRow>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      {...LIST_BATCH_PROPS}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[tw`px-5`, { paddingBottom }]}
      ListHeaderComponent={header ? <View style={tw`gap-3 pb-3`}>{header}</View> : null}
      ListFooterComponent={
        <View style={tw.style('gap-3', items.length > 0 && 'pt-3')}>{footer}</View>
      }
    />
  );
}
