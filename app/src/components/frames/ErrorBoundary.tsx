import { t } from '@fmm/core';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { WelcomeFrame } from './WelcomeFrame';

export class ErrorBoundary extends Component<
  { children: ReactNode; onCrash?: (error: unknown) => void },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onCrash?.(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <WelcomeFrame
        title={t('Something went wrong')}
        subtitle={t('Everything that you saved is still on this device.')}
      >
        <Button kind="primary" label={t('Try again')} onPress={() => this.setState({ crashed: false })} />
      </WelcomeFrame>
    );
  }
}
