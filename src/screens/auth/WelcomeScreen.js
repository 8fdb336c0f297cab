import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Illustration, Logo, Text } from '../../components';
import { GoogleSignInButton } from '../../features/auth/GoogleSignInButton';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsShortViewport } from '../../hooks/useIsShortViewport';

function WelcomeHero({ hasIllustration }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <View
      className="grow rounded-b-[32px] bg-tint px-6 pb-6"
      style={{ paddingTop: insets.top + 20 }}
    >
      <View className="flex-row items-center gap-2.5">
        <Logo size={36} />
        <Text variant="title">{t('appName')}</Text>
      </View>
      {hasIllustration && (
        <View className="grow items-center justify-center pt-3">
          <Illustration name="property" width={Math.min(width - 72, height * 0.38, 340)} />
        </View>
      )}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { WelcomeAccessory } = useAdapters();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useIsShortViewport();
  return (
    <ScrollView className="flex-1 bg-surface" contentContainerClassName="grow" bounces={false}>
      {isFocused && <StatusBar style="auto" />}
      <WelcomeHero hasIllustration={!isShort} />
      <View className="gap-3 px-6 pt-7" style={{ paddingBottom: insets.bottom + 28 }}>
        <Text role="heading" variant={isShort ? 'title' : 'display'}>
          {t('welcome.title')}
        </Text>
        <Text variant="row" weight="regular" color="muted" className="mb-3">
          {t('welcome.message')}
        </Text>
        <Button
          label={t('welcome.continueWithEmail')}
          icon="email-outline"
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <GoogleSignInButton />
        {WelcomeAccessory && <WelcomeAccessory />}
        <Text variant="secondary" className="mt-2 text-center">
          {t('welcome.trial')}
        </Text>
      </View>
    </ScrollView>
  );
}
