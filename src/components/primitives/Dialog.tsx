import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** In points at the normal text size. */
const MAX_WIDTH = 320;

/** A modal card that is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <FadeInView style={tw`flex-1 items-center justify-center px-3 py-16`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={tw`absolute inset-0 bg-scrim/60`}
        />
        <View
          style={[
            tw`w-full shrink rounded-sheet border border-outline bg-cardBackground`,
            { maxWidth: MAX_WIDTH * Math.max(1, fontScale) },
          ]}
        >
          {/* The key starts a follow-up dialog at its top. */}
          <ScrollView
            key={title}
            alwaysBounceVertical={false}
            contentContainerStyle={tw`gap-2 p-5`}
          >
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </FadeInView>
    </Overlay>
  );
}
