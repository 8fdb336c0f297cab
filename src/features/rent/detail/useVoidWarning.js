import { useTranslation } from 'react-i18next';

/** Returns `describeVoiding(documents)`: the sentence that names them, or null for none. */
export function useVoidWarning() {
  const { t } = useTranslation('rent');

  return function describeVoiding(documents) {
    if (documents.length === 0) return null;
    const names = documents.map(({ kind, number }) =>
      [t(`documents:shortKinds.${kind}`), number].filter(Boolean).join(' '),
    );
    return t('voidWarning', { count: documents.length, names: names.join(',\n') });
  };
}
