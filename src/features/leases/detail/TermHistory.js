import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Chip,
  IconButton,
  Row,
  RowGroup,
  SectionHeader,
  showErrorSnackbar,
  Text,
  useConfirm,
} from '../../../components';
import { buildTermChange } from '../../../domain/leaseTerms';
import { joinTenantNames } from '../../../domain/tenants';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { selectRecordsById } from '../../../sync';
import { useLeaseUpdate } from '../useLeaseUpdate';

/** Returns one line for each field that term changed, or for each of its fields if it is the first. */
function useTermLines(term, previousTerm) {
  const { t } = useTranslation('leases');
  const { formatCents } = useFormatters();
  const tenantsById = useSelector((state) => selectRecordsById(state, 'tenants'));
  const previousTenantIds = previousTerm?.tenantIds ?? [];

  function formatAmount(field) {
    if (term[field] === previousTerm?.[field]) return null;
    const amount = formatCents(term[field]);
    return t(`history.${field}`, {
      amount: previousTerm ? `${formatCents(previousTerm[field])} → ${amount}` : amount,
    });
  }

  function formatTenants(key, tenantIds, excludedIds) {
    const tenants = tenantIds
      .filter((id) => tenantsById[id] && !excludedIds.includes(id))
      .map((id) => tenantsById[id]);
    return tenants.length > 0 && t(key, { names: joinTenantNames(tenants), count: tenants.length });
  }

  return [
    formatAmount('rentCents'),
    formatAmount('chargesCents'),
    formatTenants('history.movedIn', term.tenantIds, previousTenantIds),
    formatTenants('history.movedOut', previousTenantIds, term.tenantIds),
  ].filter(Boolean);
}

function getTermIcon(term, previousTerm) {
  if (!previousTerm) return 'key-outline';
  const differenceCents =
    term.rentCents + term.chargesCents - previousTerm.rentCents - previousTerm.chargesCents;
  if (differenceCents === 0) return 'swap-horizontal';
  return differenceCents > 0 ? 'trending-up' : 'trending-down';
}

function TermRow({ term, previousTerm, onRemove }) {
  const { t } = useTranslation('leases');
  const { formatDate } = useFormatters();
  const lines = useTermLines(term, previousTerm);
  const isPlanned = term.effectiveDate > useToday();
  const date = formatDate(term.effectiveDate);

  return (
    <Row
      icon={getTermIcon(term, previousTerm)}
      title={date}
      subtitle={
        <View className="items-start gap-1">
          <Text variant="secondary">{lines.join('\n')}</Text>
          {isPlanned && (
            <Chip tone="due" icon="calendar-clock-outline" label={t('history.planned')} />
          )}
        </View>
      }
      action={
        previousTerm && (
          <IconButton
            icon="undo"
            label={t('history.remove', { date })}
            onPress={() => onRemove(term, previousTerm)}
          />
        )
      }
    />
  );
}

/** Lists the changes of rent and tenants, newest first. Renders nothing until there is one. */
export function TermHistory({ lease }) {
  const { t } = useTranslation('leases');
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const terms = lease.terms.filter((term) => !lease.endDate || term.effectiveDate <= lease.endDate);
  if (terms.length === 1) return null;

  // A term that equals the previous one is dropped.
  async function removeTerm(term, previousTerm) {
    const isConfirmed = await confirm({
      title: t('history.removeTitle'),
      message: t('history.removeMessage', { date: formatDate(term.effectiveDate) }),
      confirmLabel: t('history.removeConfirm'),
      cancelLabel: t('history.removeCancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const change = buildTermChange(term, { ...previousTerm, effectiveDate: term.effectiveDate });
    await saveLeaseChanges(change).catch((error) => showErrorSnackbar(error, 'leases'));
  }

  const rows = terms.map((term, index) => (
    <TermRow
      key={term.effectiveDate}
      term={term}
      previousTerm={terms[index - 1]}
      onRemove={removeTerm}
    />
  ));
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <RowGroup>{rows.reverse()}</RowGroup>
    </>
  );
}
