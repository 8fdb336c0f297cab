import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Notice, ValueRow } from '../../components';
import { getTermOn } from '../../domain/leaseTerms';
import { calculateRevisedRent } from '../../domain/rentRevision';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountSummaryCard } from '../letters/AmountSummaryCard';
import { parseIndexHundredths } from './schemas';

// A yearly rise above this is far more likely to be a typing error than inflation.
const MAX_USUAL_RISE_PERCENT = 5;

/** Returns the term and, once both indexes are valid, the new rent and its change in percent. */
function useRevisionResult(lease) {
  const values = useWatch();
  const term = getTermOn(lease, values.effectiveDate);
  const previousIndexHundredths = parseIndexHundredths(values.previousIndexHundredths);
  const newIndexHundredths = parseIndexHundredths(values.newIndexHundredths);
  if (!previousIndexHundredths || !newIndexHundredths) return { term };

  return {
    term,
    newRentCents: calculateRevisedRent(term.rentCents, {
      previousIndexHundredths,
      newIndexHundredths,
    }),
    changePercent: (100 * (newIndexHundredths - previousIndexHundredths)) / previousIndexHundredths,
  };
}

export function RevisionPreview({ lease }) {
  const { t } = useTranslation('revision');
  const { formatCents, formatNumber } = useFormatters();
  const { term, newRentCents, changePercent } = useRevisionResult(lease);
  const rentCents = newRentCents ?? term.rentCents;
  const isRise = changePercent > 0;
  const percent = formatNumber(Number(Math.abs(changePercent ?? 0).toFixed(2)));

  return (
    <AmountSummaryCard
      lease={lease}
      caption={t(newRentCents ? 'form.newRent' : 'form.currentRent')}
      cents={rentCents}
      chip={
        Boolean(changePercent) && (
          <Chip
            tone={isRise ? 'paid' : 'partial'}
            icon={isRise ? 'trending-up' : 'trending-down'}
            label={t(isRise ? 'form.rise' : 'form.fall', { percent })}
          />
        )
      }
    >
      <ValueRow
        label={t('form.difference')}
        value={
          newRentCents ? `${isRise ? '+' : ''}${formatCents(rentCents - term.rentCents)}` : '–'
        }
      />
      <ValueRow label={t('form.total')} value={formatCents(rentCents + term.chargesCents)} />
    </AmountSummaryCard>
  );
}

export function IndexWarning({ lease }) {
  const { t } = useTranslation('revision');
  const { changePercent = 0 } = useRevisionResult(lease);
  if (changePercent >= 0 && changePercent <= MAX_USUAL_RISE_PERCENT) return null;

  return (
    <Notice
      tone="partial"
      message={t(changePercent < 0 ? 'form.fallWarning' : 'form.riseWarning')}
    />
  );
}
