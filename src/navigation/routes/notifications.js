import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const notificationsRoutes = { screens: { Notifications: NotificationsScreen } };
