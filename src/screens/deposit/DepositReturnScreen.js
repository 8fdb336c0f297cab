import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, MissingRecordScreen, Screen } from '../../components';
import { KeysSheet } from '../../features/deposit/KeysSheet';
import { selectDepositStatement, selectRejectedStatement } from '../../features/deposit/selectors';
import { StatementForm } from '../../features/deposit/StatementForm';
import { selectLease } from '../../features/leases/leaseSelectors';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { omitRejectedOperation } from '../../sync';

function UnavailableScreen({ reason, illustration, onAction }) {
  const { t } = useTranslation('deposit');
  return (
    <Screen title={t('returnTitle')}>
      <EmptyState
        illustration={illustration}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
        actionLabel={t(`unavailable.${reason}.action`)}
        onAction={onAction}
      />
    </Screen>
  );
}

export function DepositReturnScreen({ navigation, route }) {
  const { t } = useTranslation('deposit');
  const { leaseId } = route.params;
  const lease = useSelector((state) => selectLease(state, leaseId));
  const rejectedOperation = useStateAtMount((state) => selectRejectedStatement(state, leaseId));
  // The statement that this screen issues must not replace the form as it closes.
  const statement = useStateAtMount((state) =>
    selectDepositStatement(omitRejectedOperation(state, rejectedOperation?.id), leaseId),
  );
  const [isKeysSheetOpen, setIsKeysSheetOpen] = useState(false);
  const openKeysSheet = () => setIsKeysSheetOpen(true);

  if (!lease) return <MissingRecordScreen title={t('returnTitle')} />;
  if (statement) {
    const openStatement = () => navigation.replace('DocumentViewer', { documentId: statement.id });
    return <UnavailableScreen reason="settled" illustration="done" onAction={openStatement} />;
  }
  if (!lease.depositCents) {
    const openLease = () => navigation.popTo('LeaseDetail', { leaseId });
    return <UnavailableScreen reason="noDeposit" illustration="documents" onAction={openLease} />;
  }
  return (
    <>
      {lease.keysReturnedOn ? (
        <StatementForm
          lease={lease}
          rejectedOperation={rejectedOperation}
          onEditKeys={openKeysSheet}
        />
      ) : (
        <UnavailableScreen reason="noKeys" illustration="property" onAction={openKeysSheet} />
      )}
      {isKeysSheetOpen && <KeysSheet lease={lease} onClosed={() => setIsKeysSheetOpen(false)} />}
    </>
  );
}
