import { expect, test } from '@playwright/test';
import {
  createEmail,
  expectSafeToSpend,
  logPayment,
  signIn,
  signUp,
  tapControl,
} from './support/phone';

test('signing up with the e-mailed code leads to an empty Home', async ({ page }) => {
  const phone = await signUp(page);

  await expect(phone.getByText('Log your first payment')).toBeVisible();
  await expectSafeToSpend(phone, '$1,000.00');
});

test('a payment of 500 gives 1,350, with the same terms in the working', async ({ page }) => {
  const phone = await signUp(page);

  await logPayment(phone, '500');

  await expectSafeToSpend(phone, '$1,350.00');
  await tapControl(phone, 'See the working for Safe to Spend');
  await expect(phone.getByRole('dialog')).toContainText(
    /Balance.*\$1,500\.00.*Tax held.*−\$100\.00.*Emergency held.*−\$50\.00.*= Safe to Spend\$1,350\.00/,
  );
});

test('the session and an unsynced payment survive an offline reload', async ({ page }) => {
  const phone = await signUp(page);
  await page.getByLabel('Offline').check();
  await logPayment(phone, '500');
  await expectSafeToSpend(phone, '$1,350.00');

  await page.reload();

  await expect(page.getByLabel('Offline')).toBeChecked();
  await expectSafeToSpend(phone, '$1,350.00');
});

test('a second browser profile shows the same figure', async ({ page, browser }) => {
  const email = createEmail();
  const firstPhone = await signUp(page, email);
  await logPayment(firstPhone, '500');
  await tapControl(firstPhone, 'Settings');
  await expect(firstPhone.getByText(/synced just now/i)).toBeVisible();

  const secondPhone = await signIn(await browser.newPage(), email);

  await expectSafeToSpend(secondPhone, '$1,350.00');
});
