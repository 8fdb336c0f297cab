import { PendingItemsScreen } from '../../screens/sync/PendingItemsScreen';

export const syncRoutes = { screens: { PendingItems: PendingItemsScreen } };
