import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  EmptyState,
  FooterActions,
  HeaderButton,
  HeaderMenu,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components';
import { synchronize } from '../../sync';
import { LeaseRow } from '../leases/LeaseRow';
import { RejectedNotice } from '../sync/RejectedNotice';
import { selectActiveLeases, selectRecordLeases } from './selectors';
import { useRecordActions } from './useRecordActions';

const VARIANTS = {
  properties: { idParam: 'propertyId', formRoute: 'PropertyForm', leaseTitle: 'tenants' },
  tenants: { idParam: 'tenantId', formRoute: 'TenantForm', leaseTitle: 'property' },
};

/** The page of a property or a tenant: `summary`, its leases, then `children`. */
export function RecordDetailScreen({ collection, record, title, summary, children }) {
  const { id, archived } = record;
  const { t } = useTranslation(collection);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const leases = useSelector((state) => selectRecordLeases(state, collection, id));
  const hasActiveLease = useSelector(
    (state) => selectActiveLeases(state, collection, id).length > 0,
  );
  const { removeAction, restoreAction } = useRecordActions({ collection, id, title });

  const { idParam, formRoute, leaseTitle } = VARIANTS[collection];
  const editAction = {
    label: t('common:actions.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate(formRoute, { [idParam]: id }),
  };
  const addLeaseAction = {
    label: t('records:addLease'),
    icon: 'plus',
    onPress: () => navigation.navigate('LeaseForm', { [idParam]: id }),
  };
  const footer = (
    <FooterActions hint={archived ? t('archivedHint') : undefined}>
      <Button {...(archived ? restoreAction : addLeaseAction)} />
    </FooterActions>
  );

  return (
    <Screen
      overlap
      title={t('detailTitle')}
      actions={
        <>
          <HeaderButton {...editAction} />
          <HeaderMenu
            title={title}
            actions={archived ? [restoreAction] : [addLeaseAction, removeAction]}
          />
        </>
      }
      footer={!hasActiveLease && footer}
      onRefresh={() => dispatch(synchronize())}
    >
      {summary}
      <RejectedNotice recordId={id} />
      {leases.length === 0 && !archived && (
        <EmptyState
          illustration="documents"
          title={t('records:noLeaseYet')}
          message={t('noLeaseHint')}
        />
      )}
      {leases.length > 0 && (
        <>
          <SectionHeader
            title={t('records:leases', { count: leases.length })}
            actionLabel={hasActiveLease ? addLeaseAction.label : undefined}
            onAction={addLeaseAction.onPress}
          />
          <RowGroup>
            {leases.map((lease) => (
              <LeaseRow key={lease.id} leaseId={lease.id} title={leaseTitle} />
            ))}
          </RowGroup>
        </>
      )}
      {children}
    </Screen>
  );
}
