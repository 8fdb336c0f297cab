import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NETWORK_UNREACHABLE } from '../../api/ApiError';
import { Notice, Row, RowGroup, Screen, SectionHeader } from '../../components';
import { ExportActions } from '../../features/accountData/ExportActions';
import { ExportStatusCard } from '../../features/accountData/ExportStatusCard';
import { RequestErrorNotice } from '../../features/accountData/RequestErrorNotice';
import { useExportSharing } from '../../features/accountData/useExportSharing';
import { useLatestExport } from '../../features/accountData/useLatestExport';
import { selectPendingItems } from '../../sync';

const CONTENT_ICONS = {
  documents: 'file-document-multiple-outline',
  photos: 'image-multiple-outline',
  index: 'table-large',
  records: 'database-outline',
};

function getPhase({ latestExport, loadError, isDownloading }) {
  if (latestExport === undefined) return loadError ? 'unavailable' : 'loading';
  if (isDownloading) return 'downloading';
  return latestExport?.status ?? 'none';
}

export function ExportScreen({ navigation }) {
  const { t } = useTranslation('accountData');
  const pendingCount = useSelector((state) => selectPendingItems(state).length);
  const { latestExport, loadError, reload, request } = useLatestExport();
  const sharing = useExportSharing(latestExport);

  const phase = getPhase({ latestExport, loadError, isDownloading: sharing.isRunning });
  const progressByPhase = { building: latestExport?.progress, downloading: sharing.progress };
  const isExplainedByCard = phase === 'unavailable' && loadError.code === NETWORK_UNREACHABLE;
  const error =
    (sharing.error && 'download_failed') || request.error || (!isExplainedByCard && loadError);

  function createExport() {
    sharing.clearError();
    request.run();
  }

  function shareExport() {
    request.clearError();
    sharing.run();
  }

  return (
    <Screen
      overlap
      title={t('export.title')}
      footer={
        <>
          {Boolean(error) && <RequestErrorNotice error={error} />}
          <ExportActions
            phase={phase}
            isRequesting={request.isRunning}
            onCreate={createExport}
            onShare={shareExport}
            onCancel={sharing.cancel}
            onReload={reload}
          />
        </>
      }
    >
      <ExportStatusCard
        phase={phase}
        latestExport={latestExport}
        progress={progressByPhase[phase]}
      />
      {pendingCount > 0 && (
        <Notice
          tone="partial"
          message={t('export.pendingItems', { count: pendingCount })}
          onPress={() => navigation.navigate('PendingItems')}
        />
      )}
      {phase === 'ready' && latestExport.missingPhotoCount > 0 && (
        <Notice
          tone="partial"
          message={t('export.missingPhotos', { count: latestExport.missingPhotoCount })}
        />
      )}
      <SectionHeader title={t('export.contents.title')} />
      {/* The body has no control, so this lets a keyboard scroll it. */}
      <RowGroup tabIndex={0}>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
