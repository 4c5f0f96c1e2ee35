import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { Touchable } from '../../components/primitives/Touchable';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { StreamSummary } from '../../modules/streams/streamSummary';
import { useTheme } from '../../theme/theme';
import { StreamRow } from './StreamRow';

const MAX_BAR_HEIGHT = 36;
const MIN_BAR_HEIGHT = 3;
/** With more months than this, each label is one letter. */
const MAX_SHORT_LABEL_COUNT = 6;

/** An active stream with a bar for each recent month. Its detail screen has the exact values. */
export function StreamCard({ summary }: { summary: StreamSummary }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormatter();
  const { formatMonth } = useDateFormatter();
  const { stream, months } = summary;
  const maxAmountMinor = Math.max(...months.map(({ amountMinor }) => amountMinor));
  const labelStyle = months.length > MAX_SHORT_LABEL_COUNT ? 'narrow' : 'short';
  const monthTexts = months.map(
    ({ month, amountMinor }) => `${formatMonth(month)} ${formatMoney(amountMinor)}`,
  );

  return (
    <Card style={tw`px-0 py-1`}>
      <StreamRow summary={summary} />
      {maxAmountMinor > 0 && (
        // The row above is the button for screen readers, so this one is read as a picture.
        <Touchable
          role="img"
          aria-label={t('streams.chart', { months: monthTexts.join(', ') })}
          onPress={() => navigation.navigate('StreamDetail', { streamId: stream.id })}
          style={tw`flex-row items-end gap-1.5 px-4 pb-2`}
        >
          {months.map(({ month, amountMinor }, index) => {
            const isCurrent = index === months.length - 1;
            const height = Math.max(
              MIN_BAR_HEIGHT,
              (MAX_BAR_HEIGHT * amountMinor) / maxAmountMinor,
            );
            const fill = isCurrent ? 'positive' : 'positive/35';
            return (
              <View key={month} style={tw`flex-1 gap-1`}>
                <View style={[tw`rounded bg-${amountMinor > 0 ? fill : 'outline'}`, { height }]} />
                <AppText
                  variant="tab"
                  color={isCurrent ? 'foreground' : 'foregroundMuted'}
                  maxFontSizeMultiplier={1.2}
                  numberOfLines={1}
                  style={tw`text-center`}
                >
                  {formatMonth(month, labelStyle)}
                </AppText>
              </View>
            );
          })}
        </Touchable>
      )}
    </Card>
  );
}
