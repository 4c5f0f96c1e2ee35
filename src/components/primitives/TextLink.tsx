import type { ReactElement } from 'react';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A small action beside a heading. Its negative margin keeps the 44-point target out of the layout. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={tw`-my-3 max-w-full items-end justify-center py-3`}
    >
      <AppText variant="link" color="brandText">
        {label}
      </AppText>
    </Touchable>
  );
}
