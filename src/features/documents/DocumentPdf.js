import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card, ErrorState, Skeleton } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { ensureDocumentPdf, removeDocumentPdfs } from '../../pdf/documentFiles';
import { selectIsOnline } from '../../sync';

const A4_ASPECT_RATIO = 210 / 297;

function PageSkeleton() {
  const { t } = useTranslation('documents');
  return (
    <View
      role="progressbar"
      aria-label={t('viewer.loading')}
      className="flex-1 overflow-hidden px-4"
    >
      <Card className="gap-3 p-7" style={{ aspectRatio: A4_ASPECT_RATIO }}>
        <Skeleton className="h-5 w-1/2" />
        <Skeleton className="h-3 w-1/3" />
        <Skeleton className="mt-4 h-12" />
        <Skeleton className="h-14" />
        <Skeleton className="mt-2 h-3" />
        <Skeleton className="h-3" />
        <Skeleton className="h-3" />
      </Card>
    </View>
  );
}

/** Shows the PDF of a document record. The previous pages stay until a new mark is rendered. */
export function DocumentPdf({ document }) {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const { PdfView } = useAdapters();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(ensureDocumentPdf(document)).then(
      (path) => isCurrent && setResult({ status: 'ready', path }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
    // isOnline makes a PDF that failed offline load by itself on reconnection.
  }, [dispatch, document, isOnline, retryCount]);

  async function retryLoading() {
    setResult({ status: 'loading' });
    if (result.status === 'unreadable') await dispatch(removeDocumentPdfs(document));
    setRetryCount(retryCount + 1);
  }

  if (result.status === 'loading') return <PageSkeleton />;
  if (result.status === 'ready') {
    return (
      <View className="flex-1">
        <PdfView
          key={result.path}
          path={result.path}
          onError={() => setResult({ status: 'unreadable' })}
        />
      </View>
    );
  }
  return (
    <ScrollView>
      <ErrorState
        title={t('viewer.failed')}
        message={t(isOnline ? 'viewer.failedOnline' : 'viewer.failedOffline')}
        onRetry={retryLoading}
      />
    </ScrollView>
  );
}
