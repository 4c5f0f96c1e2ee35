import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';

export function Disclaimer(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="foregroundMuted" style={tw`mt-1 text-center`}>
      {t('common.disclaimer')}
    </AppText>
  );
}
