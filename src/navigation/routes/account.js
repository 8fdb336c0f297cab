import { PaywallScreen } from '../../screens/account/PaywallScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { ReminderSettingsScreen } from '../../screens/account/ReminderSettingsScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { SubscriptionScreen } from '../../screens/account/SubscriptionScreen';
import { TermsScreen } from '../../screens/account/TermsScreen';

export const accountRoutes = {
  screens: {
    Settings: SettingsScreen,
    ReminderSettings: ReminderSettingsScreen,
    Subscription: SubscriptionScreen,
    Paywall: { component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
    Privacy: PrivacyScreen,
    Terms: TermsScreen,
  },
};
