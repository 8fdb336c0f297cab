import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { ProfileFormScreen } from '../../screens/onboarding/ProfileFormScreen';

export const onboardingRoutes = {
  screens: {
    Onboarding: { component: OnboardingScreen, options: { animation: 'fade' } },
    ProfileForm: ProfileFormScreen,
  },
};
