import { renderAsync, screen } from '@testing-library/react-native';
import { Suspense, use } from 'react';
import { Text, View } from 'react-native';
import { DeferredContent } from '../../src/components/layout/DeferredContent';
import { flushAsyncWork } from '../support/renderApp';

const PENDING_PROMISE = new Promise(() => {});

/** A background render of this component never commits; an urgent one shows the Suspense fallback. */
function SuspendedContent() {
  return use(PENDING_PROMISE);
}

test.each([
  [400, 'Waiting'],
  [500, 'Rendered urgently'],
])(
  'after a background render has stalled for %i ms, it shows "%s"',
  async (delayMs, expectedText) => {
    await renderAsync(
      <View>
        <Suspense fallback={<Text>Rendered urgently</Text>}>
          <DeferredContent fallback={<Text>Waiting</Text>}>
            <SuspendedContent />
          </DeferredContent>
        </Suspense>
      </View>,
    );

    await flushAsyncWork(delayMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
