import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/primitives/ListRow';
import { OptionRow } from '../../components/primitives/OptionRow';
import { Sheet } from '../../components/primitives/Sheet';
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
            {options.map(option => (
              <OptionRow
                key={option.value}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
