import { act } from '@testing-library/react-native';
import { flushAsyncWork } from './renderApp';
import { pressControl } from './userActions';

export async function openSegment(name) {
  await pressControl('Activity', 'tab');
  await pressControl(name, 'radio');
}

/** Drops and restores the connection, which starts a sync. */
export async function reconnectDevice({ device }) {
  act(() => device.network.setOnline(false));
  act(() => device.network.setOnline(true));
  await flushAsyncWork();
}
