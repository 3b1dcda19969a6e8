import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FatalError } from './FatalError';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Keeps a rendering error from ending the process, and the recorder with it. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FatalError
        kind="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
