import '../../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorState } from '../components';
import { restoreSession, selectSessionStatus } from '../features/session';
import { useBackgroundSync } from '../features/sync/useBackgroundSync';
import { useAdapters } from '../hooks/useAdapters';
import { RootNavigator } from '../navigation/RootNavigator';
import { fontSources } from '../theme/fonts';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';

function RestoreFailure() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View className="flex-1 justify-center">
      <ErrorState
        title={t('restoreFailed.title')}
        message={t('restoreFailed.message')}
        onRetry={() => dispatch(restoreSession())}
      />
    </View>
  );
}

function SessionGate() {
  const { RootAccessory } = useAdapters();
  const hasFailed = useSelector(selectSessionStatus) === 'failed';
  useBackgroundSync();
  return (
    <>
      {hasFailed ? <RestoreFailure /> : <RootNavigator />}
      {RootAccessory && <RootAccessory />}
    </>
  );
}

export function AppRoot() {
  const dispatch = useDispatch();
  const isRestoring = useSelector(selectSessionStatus) === 'restoring';
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = !isRestoring && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders>
      <ErrorBoundary>{isReady && <SessionGate />}</ErrorBoundary>
    </AppProviders>
  );
}
