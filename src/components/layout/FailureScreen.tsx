import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useTheme } from '../../theme/theme';
import { EmptyState } from '../primitives/EmptyState';
import type { IconName } from '../primitives/Icon';
import { ScrollScreen } from './ScrollScreen';

interface FailureScreenProps {
  icon?: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function FailureScreen({
  icon = 'alert-circle-outline',
  ...stateProps
}: FailureScreenProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(stateProps.title);
  return (
    <ScrollScreen>
      <View role="alert" style={tw`grow justify-center`}>
        <EmptyState icon={icon} color="negative" {...stateProps} />
      </View>
    </ScrollScreen>
  );
}
