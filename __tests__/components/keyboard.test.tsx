import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../src/hooks/app/useKeyboardHeight';

function KeyboardHeight() {
  return <Text>{useKeyboardHeight()}</Text>;
}

function renderKeyboardHeight() {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
      <KeyboardHeight />
    </SafeAreaInsetsContext>,
  );
}

function emitKeyboardEvent(name, height = 0) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

test('a screen that mounts under an open keyboard gets its height', () => {
  renderKeyboardHeight();
  emitKeyboardEvent('keyboardDidShow', 300);
  renderKeyboardHeight();
  expect(screen.root).toHaveTextContent('300');
});

test('a screen that mounts while the keyboard is closing ends with no height', () => {
  emitKeyboardEvent('keyboardDidShow', 300);
  emitKeyboardEvent('keyboardWillHide');
  renderKeyboardHeight();
  emitKeyboardEvent('keyboardDidHide');
  expect(screen.root).toHaveTextContent('0');
});

test('on Android the height includes the navigation bar', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderKeyboardHeight();
  emitKeyboardEvent('keyboardDidShow', 300);
  expect(screen.root).toHaveTextContent('348');
});
