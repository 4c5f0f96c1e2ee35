import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppMark } from '../../components/domain/AppMark';
import { useTheme } from '../../theme/theme';

/** Continues the native launch screen until the stored session and records are open. */
export function LaunchScreen(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 items-center justify-center bg-screenBackground`}>
      <AppMark size={96} />
    </View>
  );
}
