import { Component, type ReactNode } from 'react';
import { hues } from '../../constants/theme';
import { FaultPage } from './FaultPage';

interface CrashBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

/** The stores live outside React, so drawing the screens afresh loses nothing. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <FaultPage
        icon="alert-circle"
        hue={hues.red}
        title="Something went wrong"
        lines={[
          'That screen could not be shown. Your days and photos are untouched.',
        ]}
        action="Back to the start"
        onPress={() => this.setState({ crashed: false })}
      />
    );
  }
}
