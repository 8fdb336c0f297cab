import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '../../components';

export function PaywallLinks({ onRestore }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-6 pb-1 pt-1.5">
      <LinkButton label={t('paywall.restore')} onPress={onRestore} />
      <LinkButton label={t('paywall.terms')} onPress={() => navigation.navigate('Terms')} />
      <LinkButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}
