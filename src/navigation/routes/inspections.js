export const inspectionsRoutes = { screens: {} };
