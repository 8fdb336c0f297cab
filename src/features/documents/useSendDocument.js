import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showErrorSnackbar, showSnackbar } from '../../components';
import { selectIsOnline } from '../../sync';
import { RecipientPromptContext } from './DocumentsProvider';
import { summarizeDocumentTenants } from './kinds';
import { selectDocument, selectTenantsToFix } from './selectors';
import { sendDocument } from './sending';
import { useShareDocument } from './useShareDocument';

/**
 * Returns `sendDocument({documentId, groupId, resend})`, which resolves to true once the email is queued.
 * It first asks for each missing or bounced address, with Share as the alternative.
 */
export function useSendDocument() {
  const { t } = useTranslation('documents');
  const store = useStore();
  const promptForRecipients = useContext(RecipientPromptContext);
  const shareDocument = useShareDocument();

  return useCallback(
    async (request) => {
      const document = selectDocument(store.getState(), request.documentId);
      const tenants = selectTenantsToFix(store.getState(), document.tenantIds);
      const choice = tenants.length > 0 ? await promptForRecipients(tenants) : 'send';
      if (choice === 'share') await shareDocument(document.id);
      if (choice !== 'send') return false;

      try {
        await store.dispatch(sendDocument(request));
      } catch (error) {
        showErrorSnackbar(error, 'documents');
        return false;
      }
      const names = summarizeDocumentTenants(document);
      showSnackbar(
        selectIsOnline(store.getState())
          ? { tone: 'success', title: t('send.started', { names }), message: t('send.copy') }
          : { tone: 'info', title: t('send.queued', { names }), message: t('send.offline') },
      );
      return true;
    },
    [promptForRecipients, shareDocument, store, t],
  );
}
