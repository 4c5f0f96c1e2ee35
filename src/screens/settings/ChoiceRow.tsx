import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Icon } from '../../components/primitives/Icon';
import { ListRow, type ListRowProps } from '../../components/primitives/ListRow';
import { Sheet } from '../../components/primitives/Sheet';
import { Touchable } from '../../components/primitives/Touchable';
import { useTheme } from '../../theme/theme';

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'iconColor'> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and lists the others in a sheet. */
export function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.title} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={rowProps.title} style={tw`mt-1 gap-2`}>
            {options.map(option => {
              const isSelected = option.value === value;
              return (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={isSelected}
                  onPress={() => {
                    setIsOpen(false);
                    onChange(option.value);
                  }}
                  style={tw.style(
                    'min-h-13 flex-row items-center gap-3 rounded-control border px-4 py-2',
                    isSelected ? 'border-brand bg-brand/20' : 'border-outline bg-cardBackground',
                  )}
                >
                  <AppText variant="row" style={tw`flex-1`}>
                    {option.label}
                  </AppText>
                  {isSelected && <Icon name="checkmark-circle" color="brandText" />}
                </Touchable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}
