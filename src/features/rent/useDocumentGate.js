import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useProfileGate } from '../documents';

/** Returns `ensureCanIssue()`, which resolves to false after showing what blocks a new document. */
export function useDocumentGate() {
  const ensureSubscription = useSubscriptionGate();
  const ensureProfile = useProfileGate();
  return async () => ensureSubscription() && ensureProfile();
}
