export const syncRoutes = { screens: {} };
