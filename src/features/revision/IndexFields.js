import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  DecimalField,
  FieldRow,
  FormCard,
  Notice,
  SectionHeader,
  showErrorSnackbar,
  Text,
} from '../../components';
import { IndexYearField } from './IndexYearField';
import { IndexWarning } from './RevisionPreview';

const INDEX_TABLE_URL = 'https://www.insee.fr/fr/statistiques/serie/001515333';

export function IndexFields({ lease, indexYears, lastRevision }) {
  const { t } = useTranslation('revision');
  const indexYear = useWatch({ name: 'indexYear' });
  const formatIndexName = (year) => t('form.index', { quarter: lease.revisionQuarter, year });

  return (
    <>
      <SectionHeader
        title={t('form.indexes')}
        actionLabel={t('form.openInsee')}
        onAction={() => Linking.openURL(INDEX_TABLE_URL).catch(showErrorSnackbar)}
      />
      <FormCard>
        {indexYears.length > 1 && <IndexYearField indexYears={indexYears} />}
        <FieldRow>
          <DecimalField
            name="previousIndexHundredths"
            label={formatIndexName(indexYear - 1)}
            nextField="newIndexHundredths"
          />
          <DecimalField name="newIndexHundredths" label={formatIndexName(indexYear)} />
        </FieldRow>
        <Text variant="secondary">{t('form.indexHint')}</Text>
        {lastRevision && indexYear <= lastRevision.indexYear && (
          <Notice
            tone="partial"
            message={t('form.repeatWarning', { index: formatIndexName(lastRevision.indexYear) })}
          />
        )}
        <IndexWarning lease={lease} />
      </FormCard>
    </>
  );
}
