export const onboardingRoutes = { screens: {} };
