import i18next from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Component, type ReactNode} from 'react';
import {EmptyState} from './EmptyState';
import {StandaloneScreen} from './StandaloneScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasFailed: boolean}
> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <StandaloneScreen>
        <EmptyState
          icon={CircleAlert}
          title={i18next.t('common.crash.title')}
          hint={i18next.t('common.crash.hint')}
          action={{
            label: i18next.t('common.tryAgain'),
            icon: RefreshCw,
            onPress: () => this.setState({hasFailed: false}),
          }}
        />
      </StandaloneScreen>
    );
  }
}
