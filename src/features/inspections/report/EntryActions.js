import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row, RowGroup } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { ICON_BY_REPORT_TYPE } from '../appearance';
import { selectLatestInspection, selectSignedEntry } from '../selectors';
import { useAddendumDeadlineText } from '../useAddendumDeadlineText';
import { useOpenNewInspection } from '../useOpenNewInspection';
import { useStartInspection } from '../useStartInspection';

/** What can follow the lease's entry report until the exit is signed. */
export function EntryActions({ inspection }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const today = useToday();
  const deadlineText = useAddendumDeadlineText(inspection, today);
  const openNewInspection = useOpenNewInspection();
  const startInspection = useStartInspection((inspectionId) =>
    navigation.push('InspectionEditor', { inspectionId }),
  );
  const { leaseId } = inspection;
  const isCurrentEntry = useSelector(
    (state) =>
      selectSignedEntry(state, leaseId)?.id === inspection.id &&
      !selectLatestInspection(state, leaseId, { kind: 'exit', status: 'signed' }),
  );
  if (!isCurrentEntry) return null;

  return (
    <RowGroup>
      <Row
        icon={ICON_BY_REPORT_TYPE.addendum}
        title={t('addendum.start')}
        subtitle={deadlineText}
        chevron
        onPress={() => startInspection({ leaseId, kind: 'entry', format: 'addendum', date: today })}
      />
      <Row
        icon={ICON_BY_REPORT_TYPE.exit}
        title={t('signed.startExit')}
        chevron
        onPress={() => openNewInspection({ leaseId })}
      />
    </RowGroup>
  );
}
