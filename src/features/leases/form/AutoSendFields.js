import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, SwitchField } from '../../../components';
import { MAX_NOTICE_LEAD_DAYS } from '../../../domain/leases';
import { useLeaseFormatters } from '../useLeaseFormatters';
import { DayField } from './DayField';
import { MissingEmailNotice } from './MissingEmailNotice';

export function AutoSendFields({ hasLeadDaysField = false }) {
  const { t } = useTranslation('leases');
  const [noticeLeadDays, autoSendNotice, autoSendReceipt, tenantIds] = useWatch({
    name: ['noticeLeadDays', 'autoSendNotice', 'autoSendReceipt', 'tenantIds'],
  });
  const { formatLeadDays, formatNoticeTime } = useLeaseFormatters();

  return (
    <>
      <RowGroup>
        <View>
          <SwitchField
            name="autoSendNotice"
            label={t('autoSend.notices')}
            description={formatNoticeTime(noticeLeadDays)}
          />
          {hasLeadDaysField && autoSendNotice && (
            <View className="pb-3.5">
              <DayField
                name="noticeLeadDays"
                label={t('fields.noticeLeadDays')}
                description={t('fields.noticeLeadDaysDescription')}
                min={0}
                max={MAX_NOTICE_LEAD_DAYS}
                formatDay={formatLeadDays}
              />
            </View>
          )}
        </View>
        <SwitchField
          name="autoSendReceipt"
          label={t('autoSend.receipts')}
          description={t('autoSend.receiptsDescription')}
        />
      </RowGroup>
      {(autoSendNotice || autoSendReceipt) && <MissingEmailNotice tenantIds={tenantIds} />}
    </>
  );
}
