import { ProfileFormScreen } from '../../screens/onboarding/ProfileFormScreen';

export const onboardingRoutes = {
  screens: {
    ProfileForm: ProfileFormScreen,
  },
};
