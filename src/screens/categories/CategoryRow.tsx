import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '../../components/domain/RecordRow';
import { useDeleteCategory } from '../../hooks/categories/useDeleteCategory';
import { getCategoryName } from '../../i18n/recordNames';
import type { Category } from '../../modules/records/types';
import { getCategoryStyle } from '../../theme/recordStyles';

interface CategoryRowProps {
  category: Category;
  /** In the current month. */
  expenseCount: number;
}

export const CategoryRow = memo(function CategoryRow({
  category,
  expenseCount,
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteCategory = useDeleteCategory();
  return (
    <RecordRow
      {...getCategoryStyle(category)}
      title={getCategoryName(category, t)}
      subtitle={
        expenseCount > 0
          ? t('categories.monthCount', { count: expenseCount })
          : t('categories.noneThisMonth')
      }
      hasChevron
      onEdit={() => navigation.navigate('CategoryForm', { categoryId: category.id })}
      onDelete={() => deleteCategory(category)}
    />
  );
});
