import {Component, type ReactNode} from 'react';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {PlainScreen} from './PlainScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Catches render errors below the Redux provider, so drafts and the upload queue stay intact. */
export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasFailed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasFailed: true};
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <PlainScreen>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Your counts and waiting uploads are safe on this phone.">
          <Button label="Reopen Fillrun" onPress={() => this.setState({hasFailed: false})} />
        </EmptyState>
      </PlainScreen>
    );
  }
}
