import { PolicyScreen } from '../../features/settings/PolicyScreen';

const ICONS_BY_SECTION = {
  trial: 'gift-outline',
  billing: 'autorenew',
  withoutPlan: 'folder-open-outline',
  documents: 'file-sign',
  emails: 'email-outline',
};

export function TermsScreen() {
  return <PolicyScreen policyName="terms" iconsBySection={ICONS_BY_SECTION} />;
}
