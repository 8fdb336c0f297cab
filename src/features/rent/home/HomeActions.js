import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components';

export function HomeActions() {
  const { t } = useTranslation('rent');
  const navigation = useNavigation();

  return (
    <>
      <HeaderButton
        icon="bell-outline"
        label={t('home.notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <HeaderButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
