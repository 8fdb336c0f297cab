import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Notice, Text, ValueRow } from '../../components';
import { sumCents } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { selectHasSend } from './leaseSelectors';

function Section({ title, children }) {
  return (
    <View className="gap-0.5 rounded-control bg-inset px-3.5 py-3">
      <Text variant="secondary" weight="semibold" color="neutral">
        {title}
      </Text>
      {children}
    </View>
  );
}

function RemovedAdjustments({ adjustments }) {
  const { t } = useTranslation('leases');
  const { formatCents, formatMonthTitle } = useFormatters();
  const count = adjustments.length;

  return (
    <Section title={t('correction.adjustmentsHeading', { count })}>
      {adjustments.map(({ month, label, amountCents }, index) => (
        <ValueRow
          key={index}
          label={joinDetails([label, formatMonthTitle(month)])}
          value={formatCents(amountCents)}
        />
      ))}
      <Text variant="secondary" className="pt-1">
        {t('correction.adjustmentsHint', { count })}
      </Text>
    </Section>
  );
}

/**
 * Shows a plan of planLeaseUpdate: the excessCents, balanceCents and totalCents of correctedPeriods,
 * then removedAdjustments and documentsToVoid.
 */
export function CorrectionSummary({ correctedPeriods, removedAdjustments, documentsToVoid }) {
  const { t } = useTranslation('leases');
  const { formatCents, formatMonthTitle } = useFormatters();
  const excessCents = sumCents(correctedPeriods, 'excessCents');
  const balanceCents = sumCents(correctedPeriods, 'balanceCents');
  const voidsEmailedReceipt = useSelector((state) =>
    documentsToVoid.some(({ id, kind }) => kind === 'receipt' && selectHasSend(state, id)),
  );

  return (
    <View className="gap-2 pt-1">
      {excessCents > 0 && (
        <Notice
          tone="partial"
          icon="cash-refund"
          title={t('correction.excess', { amount: formatCents(excessCents) })}
        />
      )}
      {balanceCents > 0 && (
        <Notice
          tone="due"
          icon="cash-clock"
          title={t('correction.balance', { amount: formatCents(balanceCents) })}
        />
      )}
      {correctedPeriods.length > 0 && (
        <Section title={t('correction.periodsHeading', { count: correctedPeriods.length })}>
          {correctedPeriods.map(({ id, month, totalCents }) => (
            <ValueRow key={id} label={formatMonthTitle(month)} value={formatCents(totalCents)} />
          ))}
        </Section>
      )}
      {removedAdjustments.length > 0 && <RemovedAdjustments adjustments={removedAdjustments} />}
      {documentsToVoid.length > 0 && (
        <Section title={t('correction.documentsHeading', { count: documentsToVoid.length })}>
          {documentsToVoid.map(({ id, kind, number }) => (
            <ValueRow
              key={id}
              label={t(`documents:shortKinds.${kind}`)}
              value={number ?? t('documents:numberPending')}
            />
          ))}
          {voidsEmailedReceipt && (
            <Text variant="secondary" className="pt-1">
              {t('correction.emailedReceiptsHint')}
            </Text>
          )}
        </Section>
      )}
    </View>
  );
}
