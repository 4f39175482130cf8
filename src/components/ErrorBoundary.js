import { Component } from 'react';

import { useTranslation } from '../i18n/useTranslation.js';

import { ErrorState } from './ErrorState.js';
import { ScreenBackground } from './ScreenBackground.js';

function CrashNotice({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenBackground>
      <ErrorState message={t('common.crashMessage')} onRetry={onRetry} />
    </ScreenBackground>
  );
}

/** After a render error, offers to mount `children` again from their first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
