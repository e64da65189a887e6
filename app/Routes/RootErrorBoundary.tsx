import type * as RecoveryModule from '@Screens/Recovery/RecoveryScreen';
import type { AppServices } from '@Services/AppServices';
import { Component, type ReactNode } from 'react';

interface RootErrorBoundaryProps {
  services: AppServices;
  children: ReactNode;
}

/** Shows the Recovery screen after a render error, so that the phone keeps a home screen. */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const { RecoveryScreen } = require('@Screens/Recovery/RecoveryScreen') as typeof RecoveryModule;
    return (
      <RecoveryScreen
        services={this.props.services}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
