import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EVENT_COLORS } from '@/constants/palette';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    // An error in the first render would otherwise stay behind the splash screen.
    SplashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollView contentContainerClassName="grow justify-center px-4">
          <EmptyState
            icon="error-outline"
            color={EVENT_COLORS.red}
            title="Something went wrong"
            message="Everything you saved is still on this phone."
            action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollView>
      </Screen>
    );
  }
}
