import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '../../components/layout/FailureScreen';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { useTheme } from '../../theme/theme';

interface LaunchFailureScreenProps {
  /** Untranslated, for a support request or a misconfigured build. */
  errorMessage: string;
  onRetry: () => void;
}

export function LaunchFailureScreen({
  errorMessage,
  onRetry,
}: LaunchFailureScreenProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <FailureScreen title={t('app.launchFailure.title')} message={t('app.openFailure.message')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      <AppText selectable variant="caption" color="foregroundMuted" style={tw`mt-3 text-center`}>
        {t('app.launchFailure.detail', { errorMessage })}
      </AppText>
    </FailureScreen>
  );
}
