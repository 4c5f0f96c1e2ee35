import './src/polyfills';
import { FIREBASE_API_KEY, FIREBASE_PROJECT_ID } from '@env';
import { parseFirebaseConfig } from './src/api/config';
import { createFirebaseClients, createFirebaseServices } from './src/api/firebaseServices';
import { createSessionPersistence } from './src/api/sessionPersistence';
import { createVerifyReceipt } from './src/api/verifyReceipt';
import { createStoreBilling } from './src/platform/billing/createStoreBilling';
import { registerApp } from './src/platform/registerApp';

registerApp(deviceStorage => {
  const config = parseFirebaseConfig({ FIREBASE_API_KEY, FIREBASE_PROJECT_ID });
  const clients = createFirebaseClients(config, createSessionPersistence(deviceStorage));
  const { auth, createRemoteStore, callFunction } = createFirebaseServices(clients, deviceStorage);
  const verifyReceipt = createVerifyReceipt(callFunction);
  return { auth, createRemoteStore, createBilling: uid => createStoreBilling(uid, verifyReceipt) };
});
