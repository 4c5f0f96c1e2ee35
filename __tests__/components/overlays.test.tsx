import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DialogProvider } from '../../src/components/overlays/DialogProvider';
import { Overlay } from '../../src/components/primitives/Overlay';
import { DialogContext } from '../../src/hooks/overlays/useDialogs';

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

test('a dialog that another replaces resolves to null', async () => {
  const receiveShowDialog = jest.fn();
  render(
    <DialogProvider>
      <DialogContext.Consumer>{receiveShowDialog}</DialogContext.Consumer>
    </DialogProvider>,
  );
  const [showDialog] = receiveShowDialog.mock.lastCall;
  const onAnswer = jest.fn();

  await act(async () => void showDialog({ title: 'First', choices: [] }).then(onAnswer));
  await act(async () => void showDialog({ title: 'Second', choices: [] }));
  expect(onAnswer.mock.calls).toEqual([[null]]);
});
