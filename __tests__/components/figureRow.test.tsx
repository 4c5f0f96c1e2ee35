import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { FigureRow } from '../../src/components/domain/FigureRow';
import { createI18n } from '../../src/i18n/createI18n';

const LINE_HEIGHT = 44 * Dimensions.get('window').fontScale;

/** Renders the row, reports a layout of `lineCount` lines, and returns a figure. */
function layOutFigures(lineCount) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <FigureRow figures={['In', 'Out'].map(label => ({ label, value: '$1.00' }))} />
    </I18nextProvider>,
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: lineCount * LINE_HEIGHT } },
  });
  return screen.getByLabelText('In: $1.00');
}

test('figures that fit on one line stay side by side', () => {
  expect(layOutFigures(1)).not.toHaveStyle({ width: '100%' });
});

test('figures that wrap each take a whole line', () => {
  expect(layOutFigures(2)).toHaveStyle({ width: '100%' });
});
