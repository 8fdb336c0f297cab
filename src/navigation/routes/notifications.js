export const notificationsRoutes = { screens: {} };
