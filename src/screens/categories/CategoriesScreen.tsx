import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { VirtualizedListCard } from '../../components/layout/VirtualizedListCard';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { IconButton } from '../../components/primitives/IconButton';
import { useLedger } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/app/useToday';
import { getMonth } from '../../modules/dates/months';
import type { StackScreenProps } from '../../navigation/routes';
import { CategoryRow } from './CategoryRow';

export function CategoriesScreen({ navigation }: StackScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const { categories, months } = useLedger();
  const currentMonth = getMonth(useToday());
  const spending = months.find(({ month }) => month === currentMonth)?.spendingByCategory;
  const addAction = {
    label: t('categories.add'),
    onPress: () => navigation.navigate('CategoryForm', {}),
  };

  const emptyState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('categories.emptyTitle')}
      message={t('categories.emptyMessage')}
    >
      <Button {...addAction} />
    </EmptyState>
  );
  return (
    <Screen>
      <StackHeader
        title={t('categories.title')}
        trailing={<IconButton icon="add" {...addAction} />}
      />
      <VirtualizedListCard
        items={categories}
        renderRow={category => (
          <CategoryRow
            category={category}
            expenseCount={spending?.[category.id]?.entryCount ?? 0}
          />
        )}
        footer={categories.length === 0 && emptyState}
      />
    </Screen>
  );
}
