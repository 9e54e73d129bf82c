import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** The label of the way out. */
  action?: string;
  /** Runs when the way out is taken, before the children are drawn again. */
  onRecover?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  failed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { failed: true };
  }

  private readonly recover = (): void => {
    this.props.onRecover?.();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState icon={TriangleAlert} title="Something went wrong" message="This view couldn't be drawn.">
        <Button kind="main" label={this.props.action ?? 'Try again'} onPress={this.recover} />
      </EmptyState>
    );
  }
}
