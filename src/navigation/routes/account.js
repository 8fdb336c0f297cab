export const accountRoutes = { screens: {} };
