import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip } from '../../components';
import { selectRecordSyncState } from '../../sync';
import { isSigned } from './selectors';

const CHIP_PROPS_BY_STATUS = {
  rejected: { tone: 'late', icon: 'alert-circle' },
  signed: { tone: 'paid', icon: 'check-circle' },
  copy: { tone: 'partial', icon: 'content-copy' },
  signing: { tone: 'due', icon: 'draw' },
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  saved: { tone: 'neutral', icon: 'content-save-check-outline' },
};

function selectStatus(state, inspection, isInEditor) {
  if (selectRecordSyncState(state, inspection.id) === 'rejected') return 'rejected';
  if (isSigned(inspection)) return 'signed';
  if (isInEditor) return 'saved';
  if (inspection.conflictOfId) return 'copy';
  return inspection.signatures.length > 0 ? 'signing' : 'draft';
}

export function StatusChip({ inspection, isInEditor = false }) {
  const { t } = useTranslation('inspections');
  const status = useSelector((state) => selectStatus(state, inspection, isInEditor));
  return <Chip {...CHIP_PROPS_BY_STATUS[status]} label={t(`status.${status}`)} />;
}
