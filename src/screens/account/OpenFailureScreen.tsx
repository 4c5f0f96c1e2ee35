import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '../../components/layout/FailureScreen';
import { Button } from '../../components/primitives/Button';
import { useServices } from '../../hooks/app/useServices';

interface OpenFailureScreenProps {
  cause: 'openFailure' | 'newerFormat';
  onRetry: () => void;
}

export function OpenFailureScreen({ cause, onRetry }: OpenFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  return (
    <FailureScreen
      icon={cause === 'newerFormat' ? 'arrow-up-circle-outline' : undefined}
      title={t(`app.${cause}.title`)}
      message={t(`app.${cause}.message`)}
    >
      {cause === 'openFailure' && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      <Button variant="text" label={t('app.signOut')} onPress={auth.signOut} />
    </FailureScreen>
  );
}
