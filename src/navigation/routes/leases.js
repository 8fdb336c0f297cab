export const leasesRoutes = { screens: {} };
