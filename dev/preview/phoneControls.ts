import type { AuthService } from '../../src/platform/interfaces/auth';
import type { FakeBillingController } from '../fakeBillingController';
import type { FakeDevice } from '../fakes/fakeDevice';

/** What the phone's window exposes to the control panel around it and to browser tests. */
export interface PhoneControls {
  device: FakeDevice;
  billing: FakeBillingController;
  auth: AuthService;
}

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}
