import { CodeSignInScreen } from '../../screens/auth/CodeSignInScreen';
import { EmailSignInScreen } from '../../screens/auth/EmailSignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';

export const authRoutes = {
  screens: { Welcome: WelcomeScreen, EmailSignIn: EmailSignInScreen, CodeSignIn: CodeSignInScreen },
};
