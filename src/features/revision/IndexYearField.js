import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl, useField } from '../../components';

/** Chooses the year of the new index. Each typed index stays with its year, shown or not. */
export function IndexYearField({ indexYears }) {
  const { t } = useTranslation('revision');
  const { clearErrors, getValues, setValue } = useFormContext();
  const { value: indexYear, onChange } = useField('indexYear');
  const textsByYearRef = useRef({});
  const label = t('form.indexYear');
  const options = [...indexYears].sort().map((year) => ({ value: year, label: String(year) }));

  function changeYear(year) {
    const textsByYear = textsByYearRef.current;
    textsByYear[indexYear - 1] = getValues('previousIndexHundredths');
    textsByYear[indexYear] = getValues('newIndexHundredths');
    setValue('previousIndexHundredths', textsByYear[year - 1] ?? '', { shouldDirty: true });
    setValue('newIndexHundredths', textsByYear[year] ?? '', { shouldDirty: true });
    clearErrors(['previousIndexHundredths', 'newIndexHundredths']);
    onChange(year);
  }

  return (
    <FieldFrame label={label}>
      <SegmentedControl label={label} options={options} value={indexYear} onChange={changeYear} />
    </FieldFrame>
  );
}
