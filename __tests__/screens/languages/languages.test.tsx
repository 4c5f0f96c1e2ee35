import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressControl } from '../../support/userActions';

const HINDI_DEVICE = { languageTags: ['hi-IN'] };

test.each([
  [['pt-BR'], 'Livre para Gastar'],
  [['pt-PT'], 'Livre para Gastar'],
  [['fr-FR', 'hi-IN', 'en-US'], 'खर्च लायक रकम'],
  [['fr-FR'], 'Safe to Spend'],
])('a device set to %j shows "%s"', async (languageTags, expected) => {
  await renderApp({ locale: { languageTags } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the language chosen in Settings overrides the device after a restart', async () => {
  const environment = await renderApp({ locale: HINDI_DEVICE });
  await pressControl('सेटिंग');
  await pressControl(/भाषा/);
  await pressControl('Português (Brasil)', 'radio');

  await restartApp(environment);

  expect(screen.getByText('Livre para Gastar')).toBeOnTheScreen();
});

test('the quick actions have titles in the language', async () => {
  const { device } = await renderApp({ locale: HINDI_DEVICE });

  expect(device.quickActions.titles).toEqual({ expense: 'खर्च जोड़ें', payment: 'पेमेंट जोड़ें' });
});

test('a Hindi heading has a weight, no letter spacing and room for vowel signs', async () => {
  await renderApp({ locale: HINDI_DEVICE });

  const style = StyleSheet.flatten(screen.getByText('खर्च लायक रकम').props.style);

  expect(style).toMatchObject({ fontWeight: '600', letterSpacing: 0 });
  expect(style.fontFamily).toBeUndefined();
  expect(style.lineHeight).toBeGreaterThanOrEqual(style.fontSize * 1.5);
});

test('the runway on Home follows Hindi word order', async () => {
  await renderApp({
    locale: HINDI_DEVICE,
    seed: account => account.saveExpense(100_00, { date: '2026-02-14' }),
  });

  expect(screen.getByText('करीब 270 दिन चलेगी')).toBeOnTheScreen();
});

test('a chart axis abbreviates amounts in the language', async () => {
  await renderApp({ locale: HINDI_DEVICE });
  await pressControl('रनवे', 'tab');

  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toContain(
    '$1.2 हज़ार',
  );
});

test('a Portuguese month or weekday starts a heading with a capital', async () => {
  await renderApp({ locale: { languageTags: ['pt-BR'] } });

  await pressControl('Agenda', 'tab');

  expect(screen.getByRole('heading', { name: 'Março de 2026' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Domingo, 15 de março' })).toBeOnTheScreen();
});
