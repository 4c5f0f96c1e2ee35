import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createDevApiClient } from '../../../dev/devApiClient';
import { getStack } from '../../../dev/server/stack';

export const devApi = createDevApiClient(getStack().ports);

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Opens the preview and returns its phone frame. */
export async function openPhone(page) {
  await page.goto('/');
  return page.frameLocator('iframe');
}

export async function tapControl(phone, name, role = 'button') {
  await phone.getByRole(role, { name, exact: true }).last().click();
}

/** Signs in with the code that the local SMTP server received. */
export async function signIn(page, email) {
  const phone = await openPhone(page);
  const previousMail = await devApi.getLatestMail({ email });
  await phone.getByLabel('Email', { exact: true }).fill(email);
  await tapControl(phone, 'Email me a code');
  await expect.poll(() => devApi.getLatestMail({ email })).not.toEqual(previousMail);
  const { code } = await devApi.getLatestMail({ email });
  await phone.getByLabel('Sign-in code').fill(code);
  return phone;
}

/** Signs up with a balance of 1,000, 20% tax, a goal of 500 and a 10% share. */
export async function signUp(page, email = createEmail()) {
  const phone = await signIn(page, email);
  await tapControl(phone, 'Continue');
  await phone.getByLabel('Opening balance').fill('1,000');
  await tapControl(phone, 'Continue');
  await tapControl(phone, '20%', 'radio');
  await tapControl(phone, 'Continue');
  await phone.getByLabel('Emergency goal').fill('500');
  await tapControl(phone, '10%', 'radio');
  await tapControl(phone, 'Finish');
  return phone;
}

export async function logPayment(phone, amountText) {
  await tapControl(phone, 'Add an entry');
  await tapControl(phone, 'Payment', 'radio');
  await phone.getByLabel('Amount').fill(amountText);
  await tapControl(phone, 'Save payment');
}

export async function expectSafeToSpend(phone, value) {
  await expect(phone.getByLabel(`Safe to Spend: ${value}`)).toBeVisible();
}

/** Signs in to a private copy of a demo account, without using the e-mail quota. */
export async function openDemoAccount(page, profile) {
  const phone = await openPhone(page);
  await expect(phone.getByLabel('Email', { exact: true })).toBeVisible();
  const credentials = await devApi.prepareDemoAccount({ profile, email: createEmail() });
  await page.evaluate(
    ({ email, code }) =>
      document.querySelector('iframe').contentWindow.phoneControls.auth.verifyCode(email, code),
    credentials,
  );
  await expect(phone.getByText('Latest')).toBeVisible();
  return phone;
}
