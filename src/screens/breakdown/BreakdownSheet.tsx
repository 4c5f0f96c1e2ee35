import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { AppText } from '../../components/primitives/AppText';
import { Divider } from '../../components/primitives/Divider';
import { ListRow } from '../../components/primitives/ListRow';
import { Sheet } from '../../components/primitives/Sheet';
import { useTermFormatter } from '../../hooks/breakdown/useTermFormatter';
import type { Breakdown } from '../../modules/breakdown/types';
import { useTheme } from '../../theme/theme';
import { BreakdownLink } from './BreakdownLink';
import { getResultColor } from './getResultColor';
import { TERM_STYLES } from './termStyles';

interface BreakdownSheetProps {
  breakdown: Breakdown;
  onOpenTerm: (breakdown: Breakdown) => void;
  onBack?: () => void;
  onDismiss: () => void;
}

export function BreakdownSheet({
  breakdown,
  onOpenTerm,
  onBack,
  onDismiss,
}: BreakdownSheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatQuantity, formatOperand, formatCaption } = useTermFormatter();
  const { id, terms, result, unit, rounding } = breakdown;
  const title = t(`breakdown.figures.${id}.title`);
  const resultText = formatQuantity(result, unit);
  const hasNestedTerms = terms.some(term => term.breakdown);
  const resultColor = getResultColor(breakdown);
  const resultCaption =
    result === null ? t('breakdown.noResult') : rounding && t(`breakdown.rounding.${rounding}`);

  return (
    <Sheet title={title} onBack={onBack} onDismiss={onDismiss}>
      <AppText color="foregroundSecondary">{t(`breakdown.figures.${id}.description`)}</AppText>
      <View style={tw`-mx-4`}>
        {terms.map((term, index) => {
          const nested = term.breakdown;
          return (
            <Fragment key={index}>
              {index > 0 && <Divider isInset />}
              <ListRow
                {...TERM_STYLES[term.id]}
                title={term.name ?? t(`breakdown.terms.${term.id}`)}
                subtitle={formatCaption(term)}
                value={formatOperand(term, index === 0)}
                hasChevronSpace={hasNestedTerms}
                hasChevron={nested !== undefined}
                onPress={nested && (() => onOpenTerm(nested))}
              />
            </Fragment>
          );
        })}
      </View>
      <View
        accessible
        role="group"
        aria-label={t('breakdown.result', { figure: title, value: resultText })}
        accessibilityHint={resultCaption}
        style={tw`flex-row flex-wrap items-center justify-between gap-x-3 rounded-2xl bg-${resultColor}/10 p-4`}
      >
        <View style={tw`shrink`}>
          <AppText variant="row">= {title}</AppText>
          {resultCaption && (
            <AppText variant="caption" color="foregroundSecondary">
              {resultCaption}
            </AppText>
          )}
        </View>
        <AppText variant="figure" color={resultColor} style={tw`ml-auto`}>
          {resultText}
        </AppText>
      </View>
      <BreakdownLink id={id} onNavigate={onDismiss} />
      <Disclaimer />
    </Sheet>
  );
}
