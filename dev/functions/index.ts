// The entry point of the Functions emulator: the deployed functions, with the local SMTP server
// and the fake receipt verifier as their dependencies.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAuthFunctions } from '../../functions/src/auth/createAuthFunctions';
import { createBillingFunctions } from '../../functions/src/billing/createBillingFunctions';
import { DEMO_CODE_SECRET } from '../firebase/project';
import { getPorts } from '../ports';
import { createFakeVerifiers } from './fakeReceiptVerifier';
import { createLocalMailSender } from './localMailSender';

const app = initializeApp();
const firestore = getFirestore(app);

export const { requestCode, verifyCode, deleteAccount } = createAuthFunctions({
  auth: getAuth(app),
  firestore,
  getNow: () => new Date(),
  getCodeSecret: () => DEMO_CODE_SECRET,
  sendMail: createLocalMailSender(getPorts(process.env.TIDEOVER_PORT_OFFSET).smtp),
  secrets: [],
});

export const { verifyReceipt } = createBillingFunctions({
  firestore,
  getVerifiers: () => createFakeVerifiers(firestore),
  secrets: [],
});
