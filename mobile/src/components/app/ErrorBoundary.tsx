import { Component, type ReactElement, type ReactNode } from 'react';
import type { CrashReporter } from '../../device/types';
import { QueryFallback, Screen } from '../ui';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactElement;
}

interface ErrorBoundaryState {
  error: Error | null;
}

/** Reports a rendering error, and offers a retry in place of a blank screen. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <Screen>
        <QueryFallback
          query={{
            error,
            fetchStatus: 'idle',
            refetch: () => this.setState({ error: null }),
          }}
        />
      </Screen>
    );
  }
}
