import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../../src/components/layout/useFocusedInputScroll';
import { useKeyboardHeight } from '../../src/hooks/app/useKeyboardHeight';

function InsetsProvider({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

function renderKeyboardHeight() {
  return renderHook(useKeyboardHeight, { wrapper: InsetsProvider }).result;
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
  const keyboardHeight = renderKeyboardHeight();
  expect(keyboardHeight.current).toBe(300);
});

test('a screen that mounts while the keyboard is closing ends with no height', () => {
  emitKeyboardEvent('keyboardDidShow', 300);
  emitKeyboardEvent('keyboardWillHide');
  const keyboardHeight = renderKeyboardHeight();
  emitKeyboardEvent('keyboardDidHide');
  expect(keyboardHeight.current).toBe(0);
});

test.each([
  ['below the shortened view is scrolled to', 500, [[{ y: 298 }]]],
  ['that stays in view is left where it is', 100, []],
])('a focused input %s', (_, top, expectedScrolls) => {
  const input = { measureLayout: (_scrollView, onSuccess) => onSuccess(0, top, 350, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollView = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  const { result } = renderHook(useFocusedInputScroll, { wrapper: InsetsProvider });
  result.current.ref.current = scrollView;

  result.current.onLayout({ nativeEvent: { layout: { height: 600 } } });
  emitKeyboardEvent('keyboardDidShow', 300);
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });
  expect(scrollView.scrollTo.mock.calls).toEqual(expectedScrolls);
});

test('on Android the height includes the navigation bar', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const keyboardHeight = renderKeyboardHeight();
  emitKeyboardEvent('keyboardDidShow', 300);
  expect(keyboardHeight.current).toBe(348);
});
