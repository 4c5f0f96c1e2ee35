import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={tw`flex-row gap-1.5`}>
      <Icon name="alert-circle" color="negative" size={16} />
      <AppText variant="detail" color="negative" style={tw`shrink`}>
        {message}
      </AppText>
    </View>
  );
}
