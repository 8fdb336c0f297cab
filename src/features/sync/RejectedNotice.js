import { useSelector } from 'react-redux';

import { selectRecordRejection } from '../../sync';
import { RejectionNotice } from './RejectionNotice';

/** Flags a record on its own screen while the server refuses a change of it. */
export function RejectedNotice({ recordId, onFix }) {
  const operation = useSelector((state) => selectRecordRejection(state, recordId));
  return operation && <RejectionNotice operation={operation} onFix={onFix} />;
}
