import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorState } from '../components';
import { useDeletedAccountErasure } from '../features/accountData/useDeletedAccountErasure';
import { useEntryPhotoDownload } from '../features/inspections/photos/useEntryPhotoDownload';
import { useDiscardOutdatedDeletion } from '../features/inspections/useDiscardOutdatedDeletion';
import { ReminderScheduler } from '../features/notifications/ReminderScheduler';
import { restoreSession, selectSessionStatus } from '../features/session';
import { useSubscriptionSync } from '../features/subscription/useSubscriptionSync';
import { useBackgroundSync } from '../features/sync/useBackgroundSync';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';

function RestoreFailure() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View className="flex-1 justify-center">
      <ErrorState
        illustration="phoneFailure"
        title={t('restoreFailed.title')}
        message={t('restoreFailed.message')}
        onRetry={() => dispatch(restoreSession())}
      />
    </View>
  );
}

function SessionGate() {
  const status = useSelector(selectSessionStatus);
  useBackgroundSync();
  useDeletedAccountErasure();
  useEntryPhotoDownload();
  useDiscardOutdatedDeletion();
  useSubscriptionSync();
  if (status === 'restoring') return null;
  return status === 'failed' ? <RestoreFailure /> : <RootNavigator />;
}

/** `children` are drawn above every screen, inside the theme. */
export function AppRoot({ children }) {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  return (
    <AppProviders>
      <ErrorBoundary>
        <SessionGate />
        <ReminderScheduler />
      </ErrorBoundary>
      {children}
    </AppProviders>
  );
}
