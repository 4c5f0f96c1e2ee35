import { createRoot, type Root } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Services } from '../../src/platform/interfaces/services';
import { getRootElement } from './getRootElement';
import './phone.css';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const SMALL_PHONE_MAX_HEIGHT = 700;

/** Renders the app in this window with the safe-area insets of a phone of its size. */
export function renderPhone(services: Services): Root {
  const insets =
    window.innerHeight > SMALL_PHONE_MAX_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  const root = createRoot(getRootElement());
  root.render(
    <SafeAreaInsetsContext value={insets}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  return root;
}
