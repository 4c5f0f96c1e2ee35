import { z } from 'zod';
import type { FieldsOf } from '../records/types';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { nameTextSchema } from './fieldSchemas';

export interface CategoryValues {
  name: string;
  icon: string;
  color: string;
}

interface CategoryNames {
  /** The names that the user sees for every other category. */
  otherNames: readonly string[];
  /** The name that the edited category had when the form opened. Sync can make it a duplicate. */
  initialName?: string;
  /** A default category's translated name. It is stored as null, so that it follows the language. */
  defaultName?: string;
}

export function createCategorySchema({
  otherNames,
  initialName,
  defaultName,
}: CategoryNames): z.ZodType<FieldsOf<'categories'>, CategoryValues> {
  const usedNames = new Set(otherNames.map(normalizeSearchText));
  return z.object({
    name: nameTextSchema
      .refine(
        name => name === initialName || !usedNames.has(normalizeSearchText(name)),
        'name.duplicate',
      )
      .transform(name => (name === defaultName ? null : name)),
    icon: z.string(),
    color: z.string(),
  });
}
