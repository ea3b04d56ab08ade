import { Component, type PropsWithChildren } from 'react';

import { CrashScreen } from '../screens/CrashScreen';
import { resetStores } from '../store/persisted';

/** Catches render errors. Recovery clears cached data, which may be the cause, and keeps user data. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly resetError = () => {
    resetStores('cache');
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashScreen onRecover={this.resetError} /> : this.props.children;
  }
}
