import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectRecord } from '../../sync';

/** Returns a screen's record. A deleted record stays while its screen animates away. */
export function useRouteRecord(collection, id) {
  const record = useSelector((state) => selectRecord(state, collection, id));
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return isFocused ? record : lastRecord;
}
