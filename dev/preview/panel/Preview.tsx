import { useState, type ReactElement } from 'react';
import type { PhoneControls } from '../phoneControls';
import { AccountControls } from './AccountControls';
import { DeviceControls } from './DeviceControls';
import { Inbox } from './Inbox';
import { StoreControls } from './StoreControls';

export function Preview(): ReactElement {
  const [controls, setControls] = useState<PhoneControls>();
  return (
    <main>
      <iframe
        title="Tideover"
        src="./phone.html"
        onLoad={event => setControls(event.currentTarget.contentWindow?.phoneControls)}
      />
      <aside>
        <h1>Tideover preview</h1>
        <Inbox />
        {controls && (
          <>
            <AccountControls {...controls} />
            <DeviceControls {...controls} />
            <StoreControls {...controls} />
          </>
        )}
      </aside>
    </main>
  );
}
