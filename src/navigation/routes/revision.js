export const revisionRoutes = { screens: {} };
