import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useConfirm } from '../../../components';
import { listLowerMeterKinds } from '../../../domain/inspections/readings';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectReferencedEntry } from '../selectors';

/** Returns a function that resolves to false when the user wants to correct a lower reading. */
export function useConfirmLowerMeters(inspection) {
  const { t } = useTranslation('inspections');
  const { formatNumber } = useFormatters();
  const confirm = useConfirm();
  const entry = useSelector((state) => selectReferencedEntry(state, inspection));

  return async function confirmLowerMeters() {
    const lines = listLowerMeterKinds(inspection, entry).map((kind) =>
      t('meters.confirm.line', {
        meter: t(`meters.kinds.${kind}`),
        reading: formatNumber(inspection.meters[kind]),
        entryReading: formatNumber(entry.meters[kind]),
      }),
    );
    if (lines.length === 0) return true;
    return confirm({
      title: t('meters.confirm.title', { count: lines.length }),
      message: [...lines, t('meters.confirm.message')].join('\n'),
      confirmLabel: t('meters.confirm.keep'),
      cancelLabel: t('meters.confirm.correct'),
    });
  };
}
