export const propertiesRoutes = { screens: {} };
