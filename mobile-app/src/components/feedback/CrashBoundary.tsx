import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '@/adapters/types';
import { Column } from '@/components/layout/Flex';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyView } from './EmptyView';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    // After a crash during startup, the splash screen still covers the message.
    SplashScreen.hide();
    this.props.crashReporter.recordError(error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Column>
        <ScreenHeader title="Liftline" />
        <EmptyView
          icon="alert-circle"
          tone="danger"
          title="Something went wrong"
          message="Your draft and unsent messages are saved. If a patient is waiting, call your comm center."
          action={{
            label: 'Restart Liftline',
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </Column>
    );
  }
}
