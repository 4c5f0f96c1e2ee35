import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Services } from '../platform/interfaces/services';
import type { KeyValueStorage } from '../platform/interfaces/storage';
import { createAuthService } from './authService';
import { createCallFunction, type CallFunction } from './callable';
import type { FirebaseConfig } from './config';
import { createFirestoreRemoteStore } from './remoteStore';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseServices extends Pick<Services, 'auth' | 'createRemoteStore'> {
  callFunction: CallFunction;
}

/** The stored session is keyed by `appName`, so clients with different names are independent. */
export function createFirebaseClients(
  config: FirebaseConfig,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // The SDK logs a failed request with its body, which holds the user's amounts and notes.
  setLogLevel('silent');
  const app = initializeApp(config, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices(
  { auth, firestore, functions }: FirebaseClients,
  deviceStorage: KeyValueStorage,
): FirebaseServices {
  const callFunction = createCallFunction(functions);
  return {
    auth: createAuthService(auth, callFunction, deviceStorage),
    createRemoteStore: uid => createFirestoreRemoteStore(firestore, auth, uid),
    callFunction,
  };
}
