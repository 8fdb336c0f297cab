import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { ActionMenu, Button, Row, RowGroup, SectionHeader } from '../../components';
import { getLeaseStatus } from '../../domain/leases';
import { addYearsToDate } from '../../domain/rentRevision';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { DocumentRow } from '../documents';
import { selectLatestLetter } from '../letters/selectors';
import { RevisionSettingsSheet } from './RevisionSettingsSheet';
import { selectRevision } from './selectors';
import { useRevisionActions } from './useRevisionActions';

/** Whether letter is the revision that set the lease's date, and starts within the lease. */
function canUndoRevision(lease, letter) {
  if (!letter) return false;
  const { revisionDate, effectiveDate } = letter.snapshot;
  return (
    lease.revisionDate === addYearsToDate(revisionDate, 1) &&
    getLeaseStatus(lease, effectiveDate) === 'active'
  );
}

function StatusRow({ lease, property, revision: { status, revisionDate }, onSetUp }) {
  const { t } = useTranslation('revision');
  const { formatDate } = useFormatters();

  if (status === 'unset') {
    return (
      <Row
        chevron
        icon="calendar-plus-outline"
        title={t('section.setUp')}
        subtitle={t('section.setUpHint')}
        onPress={onSetUp}
      />
    );
  }
  if (!revisionDate) {
    return (
      <Row
        disabled
        icon={status === 'frozen' ? 'snowflake' : 'calendar-remove-outline'}
        title={t(`unavailable.${status}.title`)}
        subtitle={t(`unavailable.${status}.message`, { energyClass: property?.energyClass })}
      />
    );
  }
  return (
    <Row
      icon="calendar-sync-outline"
      title={formatDate(revisionDate)}
      subtitle={t(`section.${status}`, { quarter: lease.revisionQuarter ?? '' })}
    />
  );
}

/** Lease Detail's card: the next revision and the latest letter. */
export function RevisionSection({ lease, property }) {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const today = useToday();
  const revision = useSelector((state) => selectRevision(state, lease), shallowEqual);
  const letter = useSelector((state) => selectLatestLetter(state, lease.id, 'rentRevision'));
  const { stopRevisions, undoRevision } = useRevisionActions(lease.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (getLeaseStatus(lease, today) === 'ended' && !letter) return null;

  const openSheet = () => setIsSheetOpen(true);
  const menuActions = [
    { label: t('section.editSettings'), icon: 'pencil-outline', onPress: openSheet },
    canUndoRevision(lease, letter) && {
      label: t('undo.action'),
      icon: 'undo',
      onPress: () => undoRevision(letter),
    },
    {
      label: t('stop.action'),
      icon: 'bell-off-outline',
      destructive: true,
      onPress: stopRevisions,
    },
  ];

  return (
    <>
      <SectionHeader
        title={t('title')}
        actionLabel={lease.revisionDate ? t('section.manage') : undefined}
        onAction={() => setIsMenuOpen(true)}
      />
      <RowGroup>
        <StatusRow lease={lease} property={property} revision={revision} onSetUp={openSheet} />
        {letter && <DocumentRow documentId={letter.id} title="kind" />}
        {revision.status === 'open' && (
          <Button
            variant="tint"
            size="small"
            className="my-3"
            label={t('section.revise')}
            onPress={() => navigation.navigate('RentRevision', { leaseId: lease.id })}
          />
        )}
      </RowGroup>
      <ActionMenu
        visible={isMenuOpen}
        title={t('title')}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
      {isSheetOpen && (
        <RevisionSettingsSheet lease={lease} onClosed={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
