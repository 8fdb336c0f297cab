export const tenantsRoutes = { screens: {} };
