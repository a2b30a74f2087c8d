import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../../components';

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        heading={1}
        icon="construct-outline"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Catches a screen that throws. The stores live above it, so trying again loses no work. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
