import { render, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { ScrollScreen } from '../../../src/components/layout/ScrollScreen';
import { AppText } from '../../../src/components/primitives/AppText';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

function renderMaxFontScale(text) {
  setFontScale(2);
  render(<AppText>{text}</AppText>);
  return screen.root.props.maxFontSizeMultiplier;
}

function renderScrollContent(fontScale) {
  setFontScale(fontScale);
  render(<ScrollScreen footer={<AppText>Save</AppText>}>{null}</ScrollScreen>);
  return within(screen.UNSAFE_getByType(ScrollView));
}

test('a sentence of short words grows to 200%', () => {
  expect(renderMaxFontScale('What is left after bills, tax and savings.')).toBe(2);
});

test('an amount that would split at 200% grows less', () => {
  expect(renderMaxFontScale('R$\u00a0999.999.999,99')).toBeLessThan(2);
});

test('a long address does not keep its sentence small', () => {
  expect(renderMaxFontScale('Sent to accounts.payable@studio.example.com')).toBe(2);
});

test('a footer is pinned at the normal text size', () => {
  expect(renderScrollContent(1).queryByText('Save')).toBeNull();
});

test('a footer scrolls with the content at 200% text size', () => {
  expect(renderScrollContent(2).getByText('Save')).toBeOnTheScreen();
});
