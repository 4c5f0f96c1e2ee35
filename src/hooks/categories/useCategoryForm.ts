import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '../../i18n/recordNames';
import { DEFAULT_CATEGORIES } from '../../modules/actions/defaultCategories';
import { saveCategory } from '../../modules/actions/records';
import { createCategorySchema, type CategoryValues } from '../../modules/forms/categorySchema';
import type { Category, FieldsOf } from '../../modules/records/types';
import { useAccountState } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { followStoredValues } from '../forms/followStoredValues';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import { useDeleteCategory } from './useDeleteCategory';

const NEW_VALUES: CategoryValues = { name: '', icon: 'pricetag', color: 'violet' };

interface CategoryFormState {
  form: UseFormReturn<CategoryValues, unknown, FieldsOf<'categories'>>;
  /** The category being edited, as it was when the form opened. */
  stored: Category | undefined;
  saveAndClose(): Promise<void>;
  deleteAndClose(): Promise<void>;
}

/** Edits the category `categoryId`, or creates it if the ledger has none with that id. */
export function useCategoryForm(categoryId: string | undefined): CategoryFormState {
  const { t } = useTranslation();
  const categories = useAccountState(({ ledger }) => ledger.categories);
  const id = useRecordId(categoryId);
  const current = categories.find(category => category.id === id);
  const [stored] = useState(current);
  const storedValues = current && {
    name: getCategoryName(current, t),
    icon: current.icon,
    color: current.color,
  };

  const schema = useMemo(() => {
    const defaultId = DEFAULT_CATEGORIES.find(category => category.id === id)?.id;
    const otherCategories = categories.filter(category => category.id !== id);
    return createCategorySchema({
      otherNames: [
        t('entry.uncategorised'),
        ...otherCategories.map(category => getCategoryName(category, t)),
      ],
      initialName: stored && getCategoryName(stored, t),
      defaultName: defaultId && t(`entry.defaultCategories.${defaultId}`),
    });
  }, [categories, id, stored, t]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: storedValues ?? NEW_VALUES,
    ...followStoredValues(storedValues),
  });
  const commit = useCommit();
  const deleteCategory = useDeleteCategory();
  const closeForm = useFormExit(form.formState.isDirty);

  return {
    form,
    stored,
    saveAndClose: form.handleSubmit(fields => {
      if (commit(() => saveCategory({ id, ...fields }))) closeForm();
    }),
    async deleteAndClose() {
      if (stored && (await deleteCategory(stored))) closeForm();
    },
  };
}
