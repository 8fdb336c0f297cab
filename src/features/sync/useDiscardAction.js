import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showErrorSnackbar, useConfirm } from '../../components';
import { discardOperation } from '../../sync';

/** Returns the notice action that discards `operation` after a confirmation. */
export function useDiscardAction({ id, subject, rejection }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const lossText = t(
      subject.collection === 'inspections' ? 'discard.inspection' : 'discard.message',
    );
    const isConfirmed = await confirm({
      title: t('discard.title'),
      // Only a rejection proves that the server has not applied the operation.
      message: rejection ? lossText : `${lossText} ${t('discard.maybeSaved')}`,
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(discardOperation(id)).catch(showErrorSnackbar);
  }

  return { label: t('discard.confirm'), onPress: confirmDiscard };
}
