import { useDispatch, useSelector } from 'react-redux';

import { ErrorState, SkeletonList } from '../../components';
import { selectLoadState, synchronize } from '../../sync';

/** Stands in for a screen's content until the account's first pull has arrived. */
export function LoadFallback() {
  const dispatch = useDispatch();
  const hasFailed = useSelector(selectLoadState) === 'failed';
  return hasFailed ? <ErrorState onRetry={() => dispatch(synchronize())} /> : <SkeletonList />;
}
