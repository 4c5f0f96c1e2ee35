import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { expectRow, openEntryForm, pressControl, typeText } from '../../support/userActions';

async function openCategories() {
  await pressControl('Settings');
  await pressControl(/Categories/);
}

test('a category created from the entry form is selected, and the amount is kept', async () => {
  await renderApp();
  await openEntryForm();
  await typeText('Amount', '18');

  await pressControl('New category');
  await typeText('Name', 'Pets');
  await pressControl('Save category');
  await pressControl('Save expense');

  expectRow('Pets', '−$18.00');
});

test('restyling a default category keeps its name translatable', async () => {
  const { readLedger } = await renderApp();
  await openCategories();

  await pressControl(/Groceries/);
  await pressControl('Cutlery', 'radio');
  await pressControl('Amber', 'radio');
  await pressControl('Save category');

  expect(readLedger().categories).toContainEqual(
    expect.objectContaining({ id: 'groceries', name: null, icon: 'restaurant', color: 'amber' }),
  );
});

test("a default category's name is a duplicate", async () => {
  await renderApp();
  await openCategories();

  await pressControl('New category');
  await typeText('Name', 'eating  OUT');
  await pressControl('Save category');

  expect(screen.getByText('You already have one with this name.')).toBeOnTheScreen();
});

test('the expenses of a deleted category become uncategorised', async () => {
  await renderApp({ seed: account => account.saveExpense(18_00, { categoryId: 'groceries' }) });
  await openCategories();

  await pressControl(/Groceries/);
  await pressControl('Delete');
  expect(screen.getByText(/become “Uncategorised”/)).toBeOnTheScreen();
  await pressControl('Delete');
  await pressControl('Back');
  await pressControl('Back');

  expectRow('Uncategorised', '−$18.00');
});
