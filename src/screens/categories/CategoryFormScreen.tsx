import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconField } from '../../components/forms/IconField';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { useCategoryForm } from '../../hooks/categories/useCategoryForm';
import { useTextField } from '../../hooks/forms/useTextField';
import type { StackScreenProps } from '../../navigation/routes';
import { CATEGORY_ICONS, getCategoryStyle } from '../../theme/recordStyles';
import { useTheme } from '../../theme/theme';
import { ColorField } from './ColorField';

/** The screen and card paddings and the icon beside the previewed name, in points. */
const PREVIEW_RESERVED_WIDTH = 146;

export function CategoryFormScreen({ route }: StackScreenProps<'CategoryForm'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { form, stored, saveAndClose, deleteAndClose } = useCategoryForm(route.params.categoryId);
  const { control } = form;
  const name = useTextField(control, 'name');
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const style = getCategoryStyle({ icon: icon.value, color: color.value });
  const previewName = name.value.trim();

  return (
    <FormScreen
      title={t(stored ? 'categories.edit' : 'categories.add')}
      saveLabel={t('categories.save')}
      onSave={saveAndClose}
      onDelete={stored && deleteAndClose}
    >
      <Card aria-hidden style={tw`flex-row items-center gap-4`}>
        <IconBadge name={style.icon} color={style.iconColor} size={56} />
        <AppText
          variant="heading"
          color={previewName ? 'foreground' : 'foregroundMuted'}
          reservedWidth={PREVIEW_RESERVED_WIDTH}
          style={tw`flex-1`}
        >
          {previewName || t('categories.unnamed')}
        </AppText>
      </Card>
      <TextField
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        autoFocus={!stored}
        returnKeyType="done"
        {...name}
      />
      <IconField
        label={t('categories.icon')}
        icons={CATEGORY_ICONS}
        color={style.iconColor}
        value={icon.value}
        onChange={icon.onChange}
      />
      <ColorField value={color.value} onChange={color.onChange} />
    </FormScreen>
  );
}
