import { createCategorySchema } from '../../../src/modules/forms/categorySchema';

function parseName(name, names) {
  const schema = createCategorySchema({ otherNames: ['Café'], ...names });
  return schema.safeParse({ name, icon: 'paw', color: 'teal' });
}

it.each(['Café', ' cafe ', 'CAFÉ'])('rejects the duplicate name "%s"', name => {
  expect(parseName(name).error.issues).toMatchObject([{ message: 'name.duplicate' }]);
});

it('accepts an unchanged name that another device duplicated', () => {
  expect(parseName('Café', { initialName: 'Café' }).data.name).toBe('Café');
});

it('stores the translated name of a default category as null', () => {
  expect(parseName('Groceries ', { defaultName: 'Groceries' }).data.name).toBeNull();
});

it('stores the new name of a renamed default category', () => {
  expect(parseName('Food', { defaultName: 'Groceries' }).data.name).toBe('Food');
});
