import { DevSettings } from 'react-native';
import type { FakeBillingController, FakeBillingMode } from '../fakeBillingController';

const MODES: FakeBillingMode[] = ['succeed', 'fail', 'cancel', 'pending', 'unavailable'];

/** Adds the fake store's controls to React Native's Dev Menu. */
export function addBillingMenuItems(controller: FakeBillingController): void {
  for (const mode of MODES) {
    DevSettings.addMenuItem(`Fake store: ${mode}`, () => {
      controller.mode = mode;
    });
  }
  DevSettings.addMenuItem('Fake store: approve the pending purchase', () =>
    controller.completePendingPurchase(),
  );
}
