import { act, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { DialogProvider } from '../../src/components/overlays/DialogProvider';
import { Overlay } from '../../src/components/primitives/Overlay';
import { DialogContext } from '../../src/hooks/overlays/useDialogs';
import { pressControl } from '../support/userActions';

function Overlays({ labels }) {
  return labels.map(label => (
    <Overlay key={label} label={label} onDismiss={() => {}}>
      <Text>{label}</Text>
    </Overlay>
  ));
}

test('a second overlay is presented only after the first has closed', () => {
  render(<Overlays labels={['Sheet', 'Dialog']} />);
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  expect(screen.queryByText('Dialog')).toBeNull();

  screen.rerender(<Overlays labels={['Dialog']} />);
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});

function renderDialogProvider() {
  const receiveShowDialog = jest.fn();
  render(
    <DialogProvider>
      <DialogContext.Consumer>{receiveShowDialog}</DialogContext.Consumer>
    </DialogProvider>,
  );
  return receiveShowDialog.mock.lastCall[0];
}

test('a follow-up dialog reuses the open modal', async () => {
  const showDialog = renderDialogProvider();
  const choices = [{ value: true, label: 'Yes', variant: 'primary' }];
  await act(
    async () =>
      void showDialog({ title: 'First', choices }).then(() =>
        showDialog({ title: 'Second', choices }),
      ),
  );
  const modal = screen.UNSAFE_getByType(Modal).instance;

  await pressControl('Yes');
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
});

test('a dialog that another replaces resolves to null', async () => {
  const showDialog = renderDialogProvider();
  const onAnswer = jest.fn();

  await act(async () => void showDialog({ title: 'First', choices: [] }).then(onAnswer));
  await act(async () => void showDialog({ title: 'Second', choices: [] }));
  expect(onAnswer.mock.calls).toEqual([[null]]);
});
