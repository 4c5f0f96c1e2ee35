import { expect, test } from '@playwright/test';
import { createEmail, openPhone, tapControl } from './support/phone';

test('the e-mailed code appears beside the phone', async ({ page }) => {
  const phone = await openPhone(page);
  await phone.getByLabel('Email', { exact: true }).fill(createEmail());

  await tapControl(phone, 'Email me a code');

  await expect(page.getByLabel('E-mailed code')).toHaveText(/^\d{6}$/);
});
