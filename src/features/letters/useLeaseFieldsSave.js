import { getChangedFields } from '../../sync';
import { useLeaseUpdate } from '../leases/useLeaseUpdate';

/** Returns `saveFields(values)`, which sends only the values that differ from lease. */
export function useLeaseFieldsSave(lease) {
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  return (values) => saveLeaseChanges(getChangedFields(lease, values));
}
