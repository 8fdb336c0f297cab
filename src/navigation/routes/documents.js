export const documentsRoutes = { screens: {} };
