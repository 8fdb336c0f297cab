export const incomeRoutes = { screens: {} };
