/** The preview's phone: the real Firebase clients on the emulators, with a fake device and store. */
import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseServices } from '../../src/api/firebaseServices';
import { createVerifyReceipt } from '../../src/api/verifyReceipt';
import { createFakeBilling } from '../fakeBilling';
import { FakeBillingController } from '../fakeBillingController';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createEmulatorClients } from '../firebase/emulatorClients';
import { getPorts } from '../ports';
import { getBrowserLocale } from './browserLocale';
import { browserStorage } from './browserStorage';
import { downloadCsv } from './downloadCsv';
import { renderPhone } from './renderPhone';

const OFFLINE_KEY = 'isOffline';

const device = createFakeDevice();
device.network.setOnline(sessionStorage.getItem(OFFLINE_KEY) !== 'true');
device.network.observeConnection(isOnline =>
  sessionStorage.setItem(OFFLINE_KEY, String(!isOnline)),
);

// Airplane mode fails requests at the transport, so the Firebase SDK takes its real error paths.
const fetchOnline = window.fetch;
window.fetch = (...request) =>
  device.network.isOnline()
    ? fetchOnline(...request)
    : Promise.reject(new TypeError('Failed to fetch'));

const clients = createEmulatorClients({
  ports: getPorts(import.meta.env.VITE_PORT_OFFSET),
  persistence: browserLocalPersistence,
});
const { auth, createRemoteStore, callFunction } = createFirebaseServices(
  clients,
  browserStorage.deviceStorage,
);
const controller = new FakeBillingController(browserStorage.deviceStorage);

window.phoneControls = { device, billing: controller, auth };

renderPhone({
  ...device,
  auth,
  createRemoteStore,
  createBilling: uid =>
    createFakeBilling({ uid, controller, verifyReceipt: createVerifyReceipt(callFunction) }),
  storage: browserStorage,
  fileSharing: { shareCsv: downloadCsv },
  locale: getBrowserLocale(),
  clock: { getNow: () => new Date() },
});
