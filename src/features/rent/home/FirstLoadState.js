import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Card, ErrorState, Skeleton, SkeletonList } from '../../../components';
import { synchronize } from '../../../sync';
import { PendingBanner } from '../../sync/PendingBanner';

/** Stands for Home's cards until the account's first pull has arrived. */
export function FirstLoadState({ hasFailed }) {
  const { t } = useTranslation('rent');
  const dispatch = useDispatch();

  if (hasFailed) {
    return (
      <>
        <Card raised>
          <ErrorState
            title={t('loadFailed.title')}
            message={t('loadFailed.message')}
            onRetry={() => dispatch(synchronize())}
          />
        </Card>
        <PendingBanner />
      </>
    );
  }
  return (
    <>
      <Card raised className="gap-3">
        <Skeleton className="h-4 w-36" />
        <Skeleton className="h-8 w-48" />
        <Skeleton className="h-2 w-full" />
        <Skeleton className="h-4 w-24" />
      </Card>
      <SkeletonList rowCount={4} />
    </>
  );
}
