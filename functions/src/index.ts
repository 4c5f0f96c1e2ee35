import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { getStoreVerifiers, STORE_SECRETS } from './billing/storeVerifiers';
import { createSmtpSender } from './mail/smtp';

const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in e-mails, such as Tideover <hello@example.com>',
});
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 465 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const codeSecret = defineSecret('SIGN_IN_CODE_SECRET');

const app = initializeApp();
const firestore = getFirestore(app);

export const { requestCode, verifyCode, deleteAccount } = createAuthFunctions({
  auth: getAuth(app),
  firestore,
  getNow: () => new Date(),
  getCodeSecret: () => codeSecret.value(),
  sendMail: createSmtpSender(() => ({
    from: mailFrom.value(),
    host: smtpHost.value(),
    port: smtpPort.value(),
    requireTLS: true,
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
  })),
  secrets: [codeSecret, smtpPassword],
});

export const {
  verifyReceipt,
  handleAppStoreNotification,
  handleGooglePlayNotification,
  expireEntitlements,
} = createBillingFunctions({ firestore, getVerifiers: getStoreVerifiers, secrets: STORE_SECRETS });
