export const rentRoutes = { screens: {} };
