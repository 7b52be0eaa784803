import { Component } from 'react';

/** Draws `<Fallback onRetry>` in place of children that throw. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  retry = () => this.setState({ crashed: false });

  render() {
    const { Fallback, children, ...rest } = this.props;
    return this.state.crashed ? <Fallback {...rest} onRetry={this.retry} /> : children;
  }
}
