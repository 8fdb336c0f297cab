import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

/** The footer buttons of each phase of the Export screen. */
export function ExportActions({ phase, isRequesting, onCreate, onShare, onCancel, onReload }) {
  const { t } = useTranslation('accountData');
  const requestProps = { loading: isRequesting, onPress: onCreate };
  switch (phase) {
    case 'unavailable':
      return <Button icon="refresh" label={t('common:actions.retry')} onPress={onReload} />;
    case 'failed':
      return <Button icon="refresh" label={t('common:actions.retry')} {...requestProps} />;
    case 'building':
      return <Button disabled label={t('export.actions.preparing')} />;
    case 'downloading':
      return <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />;
    case 'ready':
      return (
        <>
          <Button
            icon="tray-arrow-down"
            label={t('export.actions.share')}
            disabled={isRequesting}
            onPress={onShare}
          />
          <Button
            variant="text"
            size="small"
            label={t('export.actions.recreate')}
            {...requestProps}
          />
        </>
      );
    default:
      return (
        <Button
          icon="folder-zip-outline"
          label={t('export.actions.create')}
          disabled={phase === 'loading'}
          {...requestProps}
        />
      );
  }
}
