import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  FooterActions,
  HeaderButton,
  HeaderMenu,
  MissingRecordScreen,
  Screen,
} from '../../components';
import { getLeaseStatus } from '../../domain/leases';
import { DepositSection } from '../../features/deposit/DepositSection';
import { InspectionList } from '../../features/inspections/InspectionList';
import { AutoSendSection } from '../../features/leases/detail/AutoSendSection';
import { LeaseSyncStatus } from '../../features/leases/detail/LeaseSyncStatus';
import { LeaseSummaryCard } from '../../features/leases/detail/LeaseSummaryCard';
import { PartiesSection } from '../../features/leases/detail/PartiesSection';
import { PeriodLedger } from '../../features/leases/detail/PeriodLedger';
import { TermHistory } from '../../features/leases/detail/TermHistory';
import { useLeaseActions } from '../../features/leases/detail/useLeaseActions';
import { selectLease } from '../../features/leases/leaseSelectors';
import { MissingReceiptsNotice } from '../../features/rent/MissingReceiptsNotice';
import { RevisionSection } from '../../features/revision/RevisionSection';
import { useToday } from '../../hooks/useToday';
import { selectRecord, synchronize } from '../../sync';

function LeaseDetail({ lease }) {
  const { t } = useTranslation('leases');
  const dispatch = useDispatch();
  const property = useSelector((state) => selectRecord(state, 'properties', lease.propertyId));
  const isActive = getLeaseStatus(lease, useToday()) === 'active';
  const { actions, sheet } = useLeaseActions(lease);
  const { edit, ...menuActions } = actions;

  const headerActions = (
    <>
      <HeaderButton {...edit} />
      <HeaderMenu title={property?.label} actions={Object.values(menuActions)} />
    </>
  );
  const footer = (
    <FooterActions>
      {isActive && (
        <Button variant="secondary" label={t('detail.endButton')} onPress={actions.end.onPress} />
      )}
      {isActive && (
        <Button label={t('detail.changeRentButton')} onPress={actions.changeRent.onPress} />
      )}
      {!isActive && <Button label={actions.extend.label} onPress={actions.extend.onPress} />}
    </FooterActions>
  );

  return (
    <Screen
      title={t('detail.title')}
      actions={headerActions}
      footer={footer}
      overlap
      onRefresh={() => dispatch(synchronize())}
    >
      <LeaseSummaryCard lease={lease} property={property} />
      <LeaseSyncStatus leaseId={lease.id} />
      <MissingReceiptsNotice leaseId={lease.id} />
      <PeriodLedger leaseId={lease.id} onAddEarlierMonths={actions.addEarlierMonths?.onPress} />
      {isActive && <AutoSendSection lease={lease} />}
      <RevisionSection lease={lease} property={property} />
      <DepositSection lease={lease} property={property} />
      <PartiesSection
        leaseId={lease.id}
        property={property}
        onChangeTenants={actions.changeTenants?.onPress}
      />
      <TermHistory lease={lease} />
      <InspectionList leaseIds={[lease.id]} />
      {sheet}
    </Screen>
  );
}

export function LeaseDetailScreen({ route }) {
  const { t } = useTranslation('leases');
  const lease = useSelector((state) => selectLease(state, route.params.leaseId));
  return lease ? <LeaseDetail lease={lease} /> : <MissingRecordScreen title={t('detail.title')} />;
}
