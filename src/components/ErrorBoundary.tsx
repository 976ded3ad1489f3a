import { Component, type ReactNode } from 'react';

import { ErrorView } from './ErrorView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces its children after a rendering error; a retry mounts them afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorView
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
