import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../layout/Screen';
import { EmptyView } from './EmptyView';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Replaces the app with a way back in if a screen throws while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollView contentContainerClassName="grow justify-center px-5">
          <EmptyView
            illustration="pots"
            title="Something went wrong"
            message="Everything you saved is still here."
            action={{
              label: 'Back to the studio',
              icon: RotateCw,
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollView>
      </Screen>
    );
  }
}
