import { PolicyScreen } from '../../features/settings/PolicyScreen';

const ICONS_BY_SECTION = {
  contacts: 'card-account-details-outline',
  content: 'file-document-multiple-outline',
  identifiers: 'identifier',
  recipients: 'eye-outline',
  retention: 'calendar-clock-outline',
  rights: 'scale-balance',
};

export function PrivacyScreen() {
  return <PolicyScreen policyName="privacy" iconsBySection={ICONS_BY_SECTION} />;
}
