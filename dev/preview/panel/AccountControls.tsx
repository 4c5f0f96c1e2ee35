import { useState, type ReactElement } from 'react';
import type { DemoProfile } from '../../devApiClient';
import type { PhoneControls } from '../phoneControls';
import { devApi } from './devApi';

export function AccountControls({ auth }: PhoneControls): ReactElement {
  const [status, setStatus] = useState('Each has a year of uneven income.');

  async function signInToDemo(profile: DemoProfile): Promise<void> {
    setStatus(`Opening the ${profile} demo…`);
    try {
      const { email, code } = await devApi.prepareDemoAccount({ profile });
      await auth.verifyCode(email, code);
      setStatus(`Opened ${email}.`);
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <section>
      <h2>Demo accounts</h2>
      <div>
        <button onClick={() => signInToDemo('free')}>Free demo</button>
        <button onClick={() => signInToDemo('premium')}>Premium demo</button>
      </div>
      <p role="status">{status}</p>
    </section>
  );
}
