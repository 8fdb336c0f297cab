import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { ConfirmProvider } from '../components/overlays/ConfirmProvider';
import { SnackbarHost } from '../components/overlays/Snackbar';
import { DocumentsProvider } from '../features/documents/DocumentsProvider';
import { selectAppLanguage, selectPreferences } from '../features/session';
import { useAdapters } from '../hooks/useAdapters';
import { i18n } from '../i18n';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Everything that a screen needs except navigation. Needs the store and the adapters above it. */
export function AppProviders({ children }) {
  const { locale } = useAdapters();
  const preferences = useSelector(selectPreferences);
  const language = useSelector((state) => selectAppLanguage(state, locale));

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={preferences.appearance}>
            <ConfirmProvider>
              <DocumentsProvider>{children}</DocumentsProvider>
            </ConfirmProvider>
            <SnackbarHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
