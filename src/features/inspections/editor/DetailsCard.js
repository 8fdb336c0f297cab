import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DateInput, FormCard } from '../../../components';
import { MAX_ADDRESS_LENGTH } from '../../../domain/fields';
import { getReportType } from '../../../domain/inspections/reportType';
import { DraftInput } from '../DraftInput';
import { selectReferencedEntry } from '../selectors';

/** The date and free texts of a draft. */
export function DetailsCard({ inspection, editDraft }) {
  const { t } = useTranslation('inspections');
  const entryDate = useSelector((state) => selectReferencedEntry(state, inspection)?.date);
  const reportType = getReportType(inspection);
  const remarksKey = reportType === 'addendum' ? 'addendum.remarks' : 'details.remarks';
  const saveFields = (fields) => editDraft((draft) => ({ ...draft, ...fields }));

  return (
    <FormCard>
      <DateInput
        label={t(reportType === 'paper' ? 'paper.date' : 'details.date')}
        value={inspection.date}
        minimumDate={entryDate}
        error={inspection.date < entryDate ? t('blockers.dateBeforeEntry') : undefined}
        onChange={(date) => date !== inspection.date && saveFields({ date })}
      />
      {reportType === 'exit' && (
        <DraftInput
          label={t('details.forwardingAddress')}
          hint={t('details.forwardingAddressHint')}
          autoCapitalize="words"
          maxLength={MAX_ADDRESS_LENGTH}
          savedText={inspection.forwardingAddress}
          onSave={(forwardingAddress) => saveFields({ forwardingAddress })}
        />
      )}
      {reportType !== 'paper' && (
        <DraftInput
          label={t(remarksKey)}
          placeholder={t(`${remarksKey}Placeholder`)}
          savedText={inspection.remarks}
          onSave={(remarks) => saveFields({ remarks })}
        />
      )}
    </FormCard>
  );
}
