import type { ReactElement } from 'react';
import { devApi } from './devApi';
import { usePolledValue } from './usePolledValue';

export function Inbox(): ReactElement {
  const mail = usePolledValue(() => devApi.getLatestMail());
  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      {mail ? (
        <>
          <output aria-label="E-mailed code">{mail.code}</output>
          <p>
            To {mail.to} at {new Date(mail.receivedAt).toLocaleTimeString()}
          </p>
        </>
      ) : (
        <p>Sign in with any address. The e-mailed code appears here.</p>
      )}
    </section>
  );
}
