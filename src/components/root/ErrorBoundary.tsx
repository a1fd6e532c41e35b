import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../common';

interface Props {
  /** `isRestart` asks for the gallery, away from the screen that failed. */
  children(isRestart: boolean): ReactNode;
}

export class ErrorBoundary extends Component<Props> {
  override state = { hasFailed: false, isRestart: false };

  static getDerivedStateFromError() {
    return { hasFailed: true, isRestart: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children(this.state.isRestart);
    return (
      <Screen>
        <EmptyState
          isProblem
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your signs are still on this device."
        >
          <Button
            label="Back to the gallery"
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
