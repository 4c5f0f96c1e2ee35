import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { TextFieldBinding } from '../../hooks/forms/useTextField';
import { parseAmount } from '../../modules/money/parseAmount';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { useHeroTextStyle } from '../primitives/useHeroTextStyle';
import { useInputColors } from './useInputColors';

interface AmountFieldProps extends TextFieldBinding {
  label: string;
  isLabelHidden?: boolean;
  color?: ColorName;
  /** Replaces the line that echoes the parsed amount. */
  caption?: string;
  autoFocus?: boolean;
}

/** The width, in points, of the paddings and the currency badge beside the digits. */
const RESERVED_WIDTH = 150;
const MAX_SYMBOL_SIZE = 24;
const PLACEHOLDER = '0';

/** The large amount card. It echoes the amount as the parser reads it, or the cause of an error. */
export function AmountField({
  label,
  isLabelHidden = false,
  color = 'brandText',
  caption,
  autoFocus,
  value,
  onChangeText,
  error,
  inputRef,
}: AmountFieldProps): ReactElement {
  const { tw } = useTheme();
  const inputColors = useInputColors(color);
  const { t } = useTranslation();
  const { currency, currencySymbol, formatMoney } = useNumberFormatter();
  const digitsStyle = useHeroTextStyle(currencySymbol.length + value.length, RESERVED_WIDTH);
  const parsed = parseAmount(value, currency);
  // The line keeps its height while there is no amount to echo.
  const emptyEcho = isLabelHidden ? label : ' ';
  const echo = caption ?? (parsed.ok ? formatMoney(parsed.amountMinor) : emptyEcho);
  useAnnouncement(error && `${t('validation.amount.title')}. ${error}`);

  return (
    <Card style={tw`items-center gap-1 py-5 ${error ? 'border-negative' : `border-${color}/50`}`}>
      {!isLabelHidden && (
        <AppText variant="overline" color="foregroundMuted" style={tw`text-center`}>
          {label}
        </AppText>
      )}
      <View style={tw`max-w-full flex-row items-center gap-1.5`}>
        {currencySymbol !== currency && (
          <AppText
            aria-hidden
            variant="title"
            color="foregroundMuted"
            allowFontScaling={false}
            style={{ fontSize: Math.min(MAX_SYMBOL_SIZE, digitsStyle.fontSize) }}
          >
            {currencySymbol}
          </AppText>
        )}
        <View style={tw`min-h-14.5 min-w-11 shrink justify-center`}>
          {/* A TextInput does not size itself to its text, so a hidden copy sets the width. */}
          <AppText
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[digitsStyle, tw`px-1.5 opacity-0`]}
          >
            {value || PLACEHOLDER}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error}
            allowFontScaling={false}
            autoFocus={autoFocus}
            inputMode="decimal"
            placeholder={PLACEHOLDER}
            {...inputColors}
            value={value}
            onChangeText={onChangeText}
            style={[
              digitsStyle,
              tw`absolute -inset-x-16 inset-y-0 p-0 text-center text-foreground`,
            ]}
          />
        </View>
        <Badge label={currency} color={color} />
      </View>
      {error ? (
        <View role="alert" style={tw`items-center`}>
          <AppText variant="label" color="negative">
            {t('validation.amount.title')}
          </AppText>
          <AppText variant="detail" color="negative" style={tw`text-center`}>
            {error}
          </AppText>
        </View>
      ) : (
        <AppText
          aria-hidden={echo.trim() === ''}
          variant="detail"
          color="foregroundMuted"
          style={tw`text-center`}
        >
          {echo}
        </AppText>
      )}
    </Card>
  );
}
