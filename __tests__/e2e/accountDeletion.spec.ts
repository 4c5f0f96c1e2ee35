import { expect, test } from '@playwright/test';
import { createEmail, signIn, signUp, tapControl } from './support/phone';

test('signing in again after deleting the account starts from onboarding', async ({ page }) => {
  const email = createEmail();
  const phone = await signUp(page, email);
  await tapControl(phone, 'Settings');
  await phone.getByRole('button', { name: 'Delete account' }).click();
  await tapControl(phone, 'Delete my account');
  await tapControl(phone, 'Delete for good');
  await expect(phone.getByLabel('Email', { exact: true })).toBeVisible();

  await signIn(page, email);

  await expect(phone.getByText('1 of 4')).toBeVisible();
});
