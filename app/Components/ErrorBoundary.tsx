import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Controls/Button';
import { ScreenBackground } from './Layout/ScreenBackground';
import { ScreenBody } from './Layout/ScreenBody';
import { StatusView } from './StatusView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error. A retry mounts them again, which reloads the store. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenBackground>
        <ScreenBody
          footer={<Button label="Try again" onPress={() => this.setState({ hasError: false })} />}
        >
          <StatusView
            icon="time-outline"
            badgeIcon="alert"
            title="Something went wrong"
            message="Your saved plans are untouched. Try again, or close Dayring and reopen it."
          />
        </ScreenBody>
      </ScreenBackground>
    );
  }
}
