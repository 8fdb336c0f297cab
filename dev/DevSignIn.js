import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, showErrorSnackbar } from '../src/components';
import { startSession } from '../src/features/session';
import { useAdapters } from '../src/hooks/useAdapters';

const LABELS = {
  en: { demo: 'Demo landlord', inbox: 'Emails' },
  fr: { demo: 'Bailleur de démo', inbox: 'E-mails' },
};

const signInAsDemoLandlord =
  (language) =>
  async (dispatch, getState, { api }) => {
    const { data: session } = await api.post('/dev/demo', { language });
    await dispatch(startSession(session));
  };

/** The dev entry's controls on the Welcome screen: a demo account and the captured emails. */
export function DevSignIn() {
  const dispatch = useDispatch();
  const { config } = useAdapters();
  const { language } = useTranslation().i18n;
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function handleDemoPress() {
    setIsSigningIn(true);
    try {
      await dispatch(signInAsDemoLandlord(language));
    } catch (error) {
      showErrorSnackbar(error);
      setIsSigningIn(false);
    }
  }

  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        variant="text"
        size="small"
        icon="flask-outline"
        label={LABELS[language].demo}
        loading={isSigningIn}
        onPress={handleDemoPress}
      />
      <Button
        variant="text"
        size="small"
        icon="inbox-outline"
        label={LABELS[language].inbox}
        onPress={() => Linking.openURL(`${config.apiUrl}/dev/inbox`)}
      />
    </View>
  );
}
