import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { showErrorSnackbar } from '../../../components';
import { selectRecordRejection } from '../../../sync';
import { PendingBanner } from '../../sync/PendingBanner';
import { RejectedNotice } from '../../sync/RejectedNotice';
import { useLeaseUpdate } from '../useLeaseUpdate';

/** Shows the pending banner, or else why the server refused a change of the lease and its fix. */
export function LeaseSyncStatus({ leaseId }) {
  const navigation = useNavigation();
  const saveLeaseChanges = useLeaseUpdate(leaseId);
  const operation = useSelector((state) => selectRecordRejection(state, leaseId));
  if (!operation) return <PendingBanner />;
  // A revision changes the lease too, but it is fixed in its own form.
  if (operation.url === '/rent-revisions') return <RejectedNotice recordId={leaseId} />;

  const reviewDocuments = () =>
    saveLeaseChanges({}).catch((error) => showErrorSnackbar(error, 'leases'));
  const openForm = () => navigation.navigate('LeaseForm', { leaseId });
  const isDocumentConflict = operation.rejection.code === 'documents_affected';
  return (
    <RejectedNotice recordId={leaseId} onFix={isDocumentConflict ? reviewDocuments : openForm} />
  );
}
