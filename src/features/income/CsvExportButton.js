import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ActionMenu, Button, showErrorSnackbar } from '../../components';
import { sharePaymentsCsv } from './paymentsCsv';

/** Asks for Excel's language, which decides the separators and can differ from the app's. */
export function CsvExportButton({ filters }) {
  const { t, i18n } = useTranslation('income');
  const dispatch = useDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const languages = i18n.language === 'fr' ? ['fr', 'en'] : ['en', 'fr'];
  const actions = languages.map((language) => ({
    icon: 'file-table-outline',
    label: t(`csv.formats.${language}.label`),
    description: t(`csv.formats.${language}.description`),
    onPress: () => dispatch(sharePaymentsCsv(filters, language)).catch(showErrorSnackbar),
  }));

  return (
    <>
      <Button icon="tray-arrow-up" label={t('csv.action')} onPress={() => setIsMenuOpen(true)} />
      <ActionMenu
        visible={isMenuOpen}
        title={t('csv.title', { year: filters.year })}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
