import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

type ErrorBoundaryProps = PropsWithChildren<{ onReset: () => void }>;
type ErrorBoundaryState = { hasError: boolean };

/** Resetting remounts `children`, which returns the navigation to Day. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  reset = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? <RenderErrorScreen onReset={this.reset} /> : this.props.children;
  }
}

function RenderErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={ErrorIcon}
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.errors.crashAction'), onPress: onReset }}
      />
    </Screen>
  );
}
