import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components';
import { NotificationBell } from '../../notifications/NotificationBell';

export function HomeActions() {
  const { t } = useTranslation('rent');
  const navigation = useNavigation();

  return (
    <>
      <NotificationBell />
      <HeaderButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
