import { useEffect, useState, type ReactElement } from 'react';
import type { AuthUser } from '../../../src/platform/interfaces/auth';
import type { FakeBillingMode } from '../../fakeBillingController';
import type { PhoneControls } from '../phoneControls';
import { devApi } from './devApi';

const MODES: FakeBillingMode[] = ['succeed', 'fail', 'cancel', 'pending', 'unavailable'];
const STORE_DELAY_MS = 3_000;

export function StoreControls({ billing, auth }: PhoneControls): ReactElement {
  const [user, setUser] = useState<AuthUser | null>(null);
  useEffect(() => auth.observeUser(setUser), [auth]);

  async function expireSubscription({ email }: AuthUser): Promise<void> {
    await devApi.expireSubscription({ email });
    await billing.emitUpdate();
  }

  return (
    <section>
      <h2>App store</h2>
      <div>
        <label>
          Purchases
          <select onChange={event => (billing.mode = event.target.value as FakeBillingMode)}>
            {MODES.map(mode => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event => (billing.delayMs = event.target.checked ? STORE_DELAY_MS : 0)}
          />
          Slow store
        </label>
      </div>
      <div>
        <button onClick={() => billing.completePendingPurchase()}>Approve pending purchase</button>
        <button disabled={!user} onClick={() => user && expireSubscription(user)}>
          Expire subscription
        </button>
      </div>
    </section>
  );
}
