import { expect, test } from '@playwright/test';
import { openDemoAccount, tapControl } from './support/phone';

const LOCK_PROMPT = 'Older entries are hidden';

async function openOldMonth(phone) {
  await tapControl(phone, 'Calendar', 'tab');
  for (let monthCount = 0; monthCount < 5; monthCount += 1)
    await tapControl(phone, 'Previous month');
}

function getPaydays(phone) {
  return phone.getByRole('radio', { name: /\$[\d,.]+ in/ });
}

test('buying premium through the callable shows an old entry', async ({ page }) => {
  const phone = await openDemoAccount(page, 'free');
  await openOldMonth(phone);
  await expect(phone.getByText(LOCK_PROMPT)).toBeVisible();

  await tapControl(phone, 'Unlock all history');
  await phone.getByRole('button', { name: /^Subscribe for/ }).click();

  await getPaydays(phone).first().click();
  await expect(phone.getByRole('button', { name: /\+\$[\d,.]+$/ }).first()).toBeVisible();
  await expect(phone.getByText(LOCK_PROMPT)).toBeHidden();
});

test('an expired subscription brings the limits back', async ({ page }) => {
  const phone = await openDemoAccount(page, 'premium');
  await openOldMonth(phone);
  await expect(getPaydays(phone).first()).toBeVisible();

  await page.getByRole('button', { name: 'Expire subscription' }).click();

  await expect(phone.getByText(LOCK_PROMPT)).toBeVisible();
  await expect(getPaydays(phone)).toHaveCount(0);
});
