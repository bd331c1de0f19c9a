import { Component, type ReactNode } from 'react';

import { reportError } from '@/lib/error-reports/report-error';

interface ErrorBoundaryProps {
  children: ReactNode;
  renderFallback: (resetBoundary: () => void) => ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    void reportError(error, 'render');
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
