import { Component, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useFormatter } from '../hooks/useFormatter';

interface CrashBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen isCentered>
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('settings.crashTitle')}
        message={t('settings.crashMessage')}
        action={{ label: t('settings.reopenApp'), onPress: onRetry }}
      />
    </Screen>
  );
}

/**
 * Must enclose every screen: React Native passes an uncaught render error to the native crash handler with its
 * message, without calling the global handler that redacts it.
 */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
