import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { EmptyState } from '../../components/primitives/EmptyState';
import type { IconName } from '../../components/primitives/Icon';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Skeleton } from '../../components/primitives/Skeleton';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useTheme } from '../../theme/theme';

interface ProgressScreenProps {
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  progressText?: string;
}

/** Takes Home's place while the records are incomplete, so that no wrong figure is shown. */
export function ProgressScreen({
  fraction,
  progressText,
  ...stateProps
}: ProgressScreenProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(stateProps.title);
  return (
    <ScrollScreen>
      <View style={tw`mt-15 gap-3`}>
        <EmptyState {...stateProps}>
          <ProgressBar label={stateProps.title} fraction={fraction} />
          <AppText
            aria-hidden={!progressText}
            variant="detail"
            color="foregroundMuted"
            style={tw`mt-1 text-center`}
          >
            {progressText ?? ' '}
          </AppText>
        </EmptyState>
        <Skeleton height={88} />
        <Skeleton height={200} />
      </View>
    </ScrollScreen>
  );
}
