import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FooterActions, Screen, showErrorSnackbar } from '../../../components';

/** For a draft that holds every signature, which it does once a rejected signing is discarded. */
export function AllSignedScreen({ onLock }) {
  const { t } = useTranslation('inspections');
  const lockReport = () => onLock().catch((error) => showErrorSnackbar(error, 'inspections'));

  return (
    <Screen
      title={t('signature.title')}
      footer={
        <FooterActions hint={t('signature.allSigned.hint')}>
          <Button icon="lock-outline" label={t('signature.allSigned.lock')} onPress={lockReport} />
        </FooterActions>
      }
    >
      <EmptyState
        illustration="done"
        title={t('signature.allSigned.title')}
        message={t('signature.allSigned.message')}
      />
    </Screen>
  );
}
