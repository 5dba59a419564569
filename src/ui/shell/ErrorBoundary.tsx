import { Component, type ReactNode } from 'react';
import { WholeScreenMessage } from './LaunchScreen';

interface Props {
  onError(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { detail?: string }> {
  override state: { detail?: string } = {};

  static getDerivedStateFromError(error: unknown) {
    return { detail: String(error) };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    const { detail } = this.state;
    if (detail === undefined) return this.props.children;
    return (
      <WholeScreenMessage
        text="This screen couldn't be shown. The music is paused and your library is safe"
        hint={detail}
        action={{ label: 'Try Again', onPress: () => this.setState({ detail: undefined }) }}
      />
    );
  }
}
