import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActionMenu, Button, Row, RowGroup, SectionHeader } from '../../components';
import { getDepositDeadline } from '../../domain/deposit';
import { useFormatters } from '../../hooks/useFormatters';
import { DocumentRow } from '../documents';
import { getKindIcon } from '../documents/kinds';
import { CapWarning } from './CapWarning';
import { DepositSheet } from './DepositSheet';
import { KeysSheet } from './KeysSheet';
import { selectDepositStatement } from './selectors';
import { useDepositMenuActions } from './useDepositMenuActions';

function AmountRow({ lease: { depositCents, depositReceivedOn } }) {
  const { t } = useTranslation('deposit');
  const { formatCents, formatDate } = useFormatters();
  return (
    <Row
      icon={getKindIcon('depositStatement')}
      title={formatCents(depositCents)}
      subtitle={
        depositReceivedOn && t('section.receivedOn', { date: formatDate(depositReceivedOn) })
      }
    />
  );
}

function OutcomeRow({ lease, statement }) {
  const { t } = useTranslation('deposit');
  const { formatCents, formatDate } = useFormatters();

  function describeOutcome() {
    if (!statement) return t('deadline', { date: formatDate(getDepositDeadline(lease)) });
    const { owedCents, refundCents, deadline } = statement.snapshot;
    if (owedCents > 0) return t('section.owed', { amount: formatCents(owedCents) });
    if (refundCents === 0) return t('section.even');
    return t('section.refund', { amount: formatCents(refundCents), date: formatDate(deadline) });
  }

  return (
    <Row
      icon="key-outline"
      title={describeOutcome()}
      subtitle={t('section.keysReturnedOn', { date: formatDate(lease.keysReturnedOn) })}
    />
  );
}

/** Lease Detail's card: the deposit, then its deadline, then its statement. */
export function DepositSection({ lease, property }) {
  const { t } = useTranslation('deposit');
  const navigation = useNavigation();
  const statement = useSelector((state) => selectDepositStatement(state, lease.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const menuActions = useDepositMenuActions(lease, setOpenSheet);
  const closeSheet = () => setOpenSheet(null);
  const hasDeposit = lease.depositCents > 0;
  const isHeld = hasDeposit && !statement;

  const nextStep = lease.keysReturnedOn
    ? {
        label: t('section.prepareStatement'),
        onPress: () => navigation.navigate('DepositReturn', { leaseId: lease.id }),
      }
    : lease.endDate && { label: t('keys.record'), onPress: () => setOpenSheet('keys') };

  return (
    <>
      <SectionHeader
        title={t('title')}
        actionLabel={isHeld ? t('section.manage') : undefined}
        onAction={() => setIsMenuOpen(true)}
      />
      <RowGroup>
        {hasDeposit ? (
          <AmountRow lease={lease} />
        ) : (
          <Row
            chevron
            icon={getKindIcon('depositStatement')}
            title={t('section.add')}
            subtitle={t('section.addHint')}
            onPress={() => setOpenSheet('deposit')}
          />
        )}
        {hasDeposit && lease.keysReturnedOn && <OutcomeRow lease={lease} statement={statement} />}
        {statement && <DocumentRow documentId={statement.id} title="kind" />}
        {isHeld && nextStep && (
          <Button variant="tint" size="small" className="my-3" {...nextStep} />
        )}
      </RowGroup>
      {isHeld && <CapWarning lease={lease} property={property} depositCents={lease.depositCents} />}
      <ActionMenu
        visible={isMenuOpen}
        title={t('title')}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
      {openSheet === 'deposit' && (
        <DepositSheet lease={lease} property={property} onClosed={closeSheet} />
      )}
      {openSheet === 'keys' && <KeysSheet lease={lease} onClosed={closeSheet} />}
    </>
  );
}
