import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen isScrollable>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Togs couldn't show that screen. Your saved clothes and outfits are safe."
        >
          <Button label="Back to Today" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
