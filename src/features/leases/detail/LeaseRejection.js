import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, showErrorSnackbar } from '../../../components';
import { RejectedNotice } from '../../sync/RejectedNotice';
import { selectRejectedUpdate } from '../leaseSelectors';
import { useLeaseUpdate } from '../useLeaseUpdate';

/** Shows why the server refused a change, and lets the landlord agree to void newer documents. */
export function LeaseRejection({ leaseId }) {
  const { t } = useTranslation('leases');
  const saveLeaseChanges = useLeaseUpdate(leaseId);
  const rejectedUpdate = useSelector((state) => selectRejectedUpdate(state, leaseId));

  return (
    <>
      <RejectedNotice recordId={leaseId} />
      {rejectedUpdate?.rejection.code === 'documents_affected' && (
        <Button
          variant="tint"
          label={t('correction.review')}
          onPress={() => saveLeaseChanges({}).catch((error) => showErrorSnackbar(error, 'leases'))}
        />
      )}
    </>
  );
}
