export const depositRoutes = { screens: {} };
