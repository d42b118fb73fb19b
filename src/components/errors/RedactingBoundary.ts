import { Component, type PropsWithChildren } from 'react';
import { redactError } from '../../utils/redactError';

interface State {
  redactedError?: Error;
}

/**
 * Rethrows a render error without its message. React Native turns one that reaches the root into a
 * native crash, and does not call the global error handler for it.
 */
export class RedactingBoundary extends Component<PropsWithChildren, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { redactedError: redactError(error) };
  }

  render() {
    if (this.state.redactedError) {
      throw this.state.redactedError;
    }
    return this.props.children;
  }
}
