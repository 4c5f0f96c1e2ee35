import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureScreen title={t('app.renderFailure.title')} message={t('app.renderFailure.message')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </FailureScreen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RenderFailure onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
