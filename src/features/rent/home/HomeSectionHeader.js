import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { SectionHeader } from '../../../components';
import { useSendReceipts } from '../useSendReceipts';
import { selectUnsentReceiptIds } from './homeSelectors';

function PaidSectionHeader({ month }) {
  const { t } = useTranslation('rent');
  const sendReceipts = useSendReceipts();
  const receiptIds = useSelector((state) => selectUnsentReceiptIds(state, month), shallowEqual);
  const count = receiptIds.length;

  return (
    <SectionHeader
      className="pb-2.5"
      title={t('sections.paid')}
      actionLabel={count > 0 ? t('sendAll.action', { count }) : undefined}
      onAction={() => sendReceipts(receiptIds)}
    />
  );
}

export const HomeSectionHeader = memo(function HomeSectionHeader({ section, month }) {
  const { t } = useTranslation('rent');
  if (section === 'paid') return <PaidSectionHeader month={month} />;
  return <SectionHeader className="pb-2.5" title={t(`sections.${section}`)} />;
});
