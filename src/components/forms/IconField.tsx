import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { icons as iconLabels } from '../../i18n/en/icons';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { GridField } from './GridField';

interface IconFieldProps {
  label: string;
  /** Ionicons base names, each with a spoken name in the `icons` translations. */
  icons: readonly (keyof typeof iconLabels)[];
  value: string;
  onChange: (icon: string) => void;
  /** The colour of the selected icon. */
  color?: ColorName;
}

export function IconField({
  label,
  icons,
  value,
  onChange,
  color = 'brandText',
}: IconFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <GridField label={label}>
      {icons.map(icon => {
        const isSelected = icon === value;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={isSelected}
            onPress={() => onChange(icon)}
            style={tw.style(
              'h-11 w-11 items-center justify-center rounded-full',
              isSelected
                ? `border-2 border-${color} bg-${color}/15`
                : 'border border-outline bg-controlBackground',
            )}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              color={isSelected ? color : 'foregroundSecondary'}
              size={22}
            />
          </Touchable>
        );
      })}
    </GridField>
  );
}
