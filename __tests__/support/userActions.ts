import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork } from './renderApp';

/** Presses the topmost control with this accessible name: a dialog's comes after its screen's. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushAsyncWork();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
}

export async function pickDate(date, fieldLabel = 'Date') {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await typeText('YYYY-MM-DD', date);
  await pressControl('Set date');
}

export async function openEntryForm(type = 'expense') {
  await pressControl('Add an entry');
  if (type === 'payment') await pressControl('Payment', 'radio');
}

export async function logEntry(type, amountText) {
  await openEntryForm(type);
  await typeText('Amount', amountText);
  await pressControl(`Save ${type}`);
}

/** Asserts the figure whose accessible name is "<label>: <value>". */
export function expectFigure(label, value) {
  expect(screen.getByLabelText(`${label}: ${value}`)).toBeOnTheScreen();
}

/** Asserts that the topmost pressable row titled `title` shows each of `texts`. */
export function expectRow(title, ...texts) {
  const row = screen.getAllByRole('button', { name: title }).at(-1);
  texts.forEach(text => expect(row).toHaveTextContent(text, { exact: false }));
}
