import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../Button';
import { MessageScreen } from '../Message';

export interface CrashGuardProps extends PropsWithChildren {
  onGoBack?: () => void;
}

/** Shows a way back in place of a screen that has crashed. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    const { children, onGoBack } = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
      <MessageScreen
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        body="Your pins, lines and timetables are safe.">
        <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
        {onGoBack && <Button label="Go back" look="card" onPress={onGoBack} />}
      </MessageScreen>
    );
  }
}
