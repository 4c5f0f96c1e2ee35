import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRootComponent } from '../../src/createRootComponent';
import { hi } from '../../src/i18n/hi/resources';
import { DEVANAGARI_TEXT_STYLES } from '../../src/theme/typography';
import { createEnvironment, flushAsyncWork } from '../support/renderApp';

/** Renders the root component with services that fail to load once. */
async function renderFailedLaunch() {
  const loadServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('Keychain is locked'))
    .mockResolvedValue(createEnvironment().services);
  const Root = createRootComponent(loadServices);
  render(<Root />);
  await flushAsyncWork();
}

test('a failed launch says what to do and names the error', async () => {
  await renderFailedLaunch();
  expect(screen.getByText(/Unlock your phone/)).toBeOnTheScreen();
  expect(screen.getByText('Technical detail: Keychain is locked')).toBeOnTheScreen();
});

test('a failed launch can be retried', async () => {
  await renderFailedLaunch();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await flushAsyncWork();
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

test('a failed launch on a Hindi device uses the Devanagari text styles', async () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(new Intl.DateTimeFormat('hi-IN'));
  await renderFailedLaunch();
  expect(screen.getByText(hi.app.launchFailure.title)).toHaveStyle(DEVANAGARI_TEXT_STYLES.figure);
});
