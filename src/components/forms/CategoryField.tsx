import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../hooks/account/useAccount';
import { useCreatedRecord } from '../../hooks/forms/useCreatedRecord';
import { getCategoryName } from '../../i18n/recordNames';
import { getCategoryStyle } from '../../theme/recordStyles';
import { Chip } from '../primitives/Chip';
import { ChipField } from './ChipField';

interface CategoryFieldProps {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Chooses a category or none, or creates one. */
export const CategoryField = memo(function CategoryField({
  value,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useAccountState(({ ledger }) => ledger.categories);
  const reserveCategoryId = useCreatedRecord(categories, onChange);
  return (
    <ChipField label={t('entry.category')}>
      {categories.map(category => (
        <Chip
          key={category.id}
          {...getCategoryStyle(category)}
          label={getCategoryName(category, t)}
          isSelected={category.id === value}
          onPress={() => onChange(category.id === value ? null : category.id)}
        />
      ))}
      <Chip
        label={t('entry.newCategory')}
        icon="add"
        iconColor="brandText"
        onPress={() => navigation.navigate('CategoryForm', { categoryId: reserveCategoryId() })}
      />
    </ChipField>
  );
});
