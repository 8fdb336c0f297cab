import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../components';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        illustration="phoneFailure"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        actionIcon="refresh"
        onAction={onRestart}
      />
    </View>
  );
}

/** Restarting mounts the screens again. The store and its queue live above, and keep running. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
