import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/app/useServices';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  const isCompact = useIsCompact();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row rounded-full border border-outline bg-controlBackground p-0.5`}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(segment.value);
            }}
            style={tw.style(
              'shrink grow flex-row items-center justify-center gap-1 rounded-full border',
              isCompact ? 'px-1' : 'px-2',
              isSelected ? 'border-brand bg-brand/20' : 'border-transparent',
            )}
          >
            {segment.isLocked && <Icon name="lock-closed" color="foregroundMuted" size={11} />}
            <AppText
              variant={isCompact ? 'link' : 'label'}
              numberOfLines={1}
              adjustsFontSizeToFit
              color={isSelected ? 'foreground' : 'foregroundSecondary'}
              maxFontSizeMultiplier={1.4}
              style={tw`shrink text-center`}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
