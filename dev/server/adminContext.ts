import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { AccountContext } from '../../functions/src/auth/accounts';
import type { SignInContext } from '../../functions/src/auth/context';
import { DEMO_CODE_SECRET, DEMO_PROJECT_ID } from '../firebase/project';
import { LOOPBACK_HOST, type Ports } from '../ports';

export type AdminContext = AccountContext & SignInContext;

/** The Admin SDK finds the emulators only through environment variables. */
export function setEmulatorVariables(ports: Ports): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** Call `setEmulatorVariables` first. */
export function createAdminContext(): AdminContext {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID }, randomUUID());
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    getNow: () => new Date(),
    getCodeSecret: () => DEMO_CODE_SECRET,
  };
}
