import { createContext, useCallback, useState } from 'react';

import { RecipientSheet } from './RecipientSheet';
import { useDocumentFileSync } from './useDocumentFileSync';

/** Holds `prompt(tenants)`, which resolves to `send`, `share` or `cancel` once its sheet closed. */
export const RecipientPromptContext = createContext(null);

export function DocumentsProvider({ children }) {
  useDocumentFileSync();
  const [request, setRequest] = useState(null);
  const promptForRecipients = useCallback(
    (tenants) => new Promise((resolve) => setRequest({ tenants, resolve })),
    [],
  );

  function finishPrompt(choice) {
    setRequest(null);
    request.resolve(choice);
  }

  return (
    <RecipientPromptContext value={promptForRecipients}>
      {children}
      {request && <RecipientSheet tenants={request.tenants} onFinished={finishPrompt} />}
    </RecipientPromptContext>
  );
}
