// The entry of debug builds: the phone's real services, the Firebase emulators and a fake store.
import '../../src/polyfills';
import { createFirebaseServices } from '../../src/api/firebaseServices';
import { createSessionPersistence } from '../../src/api/sessionPersistence';
import { createVerifyReceipt } from '../../src/api/verifyReceipt';
import { registerApp } from '../../src/platform/registerApp';
import { createFakeBilling } from '../fakeBilling';
import { FakeBillingController } from '../fakeBillingController';
import { createEmulatorClients } from '../firebase/emulatorClients';
import { getPorts } from '../ports';
import { addBillingMenuItems } from './addBillingMenuItems';

registerApp(deviceStorage => {
  const persistence = createSessionPersistence(deviceStorage);
  const clients = createEmulatorClients({ ports: getPorts(), persistence });
  const { auth, createRemoteStore, callFunction } = createFirebaseServices(clients, deviceStorage);
  const verifyReceipt = createVerifyReceipt(callFunction);
  const controller = new FakeBillingController(deviceStorage);
  addBillingMenuItems(controller);
  return {
    auth,
    createRemoteStore,
    createBilling: uid => createFakeBilling({ uid, verifyReceipt, controller }),
  };
});
