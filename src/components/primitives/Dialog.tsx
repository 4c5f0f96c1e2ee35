import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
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

/** A modal card that is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const { tw } = useTheme();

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
          style={tw`w-full max-w-80 shrink rounded-sheet border border-outline bg-cardBackground`}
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
