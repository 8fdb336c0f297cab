import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeaderButton } from '../../components';
import { selectUnreadIds } from './selectors';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useSelector((state) => selectUnreadIds(state).length);
  return (
    <HeaderButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('bell', { count: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
