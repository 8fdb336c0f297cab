import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { Button, RowGroup } from '../../components';
import { DepositTaskRow } from '../deposit/DepositTaskRow';
import { selectUnsettledDepositLeases } from '../deposit/selectors';
import { RevisionTaskRow } from '../revision/RevisionTaskRow';
import { selectRevisableLeases } from '../revision/selectors';

// More rows would push the month's rents off Home's first screen.
const COLLAPSED_ROW_COUNT = 2;

/** Lists the deposits to return and the rents to revise. Renders nothing when there are none. */
export function YearlyTasks() {
  const { t } = useTranslation('revision');
  const depositLeases = useSelector(selectUnsettledDepositLeases, shallowEqual);
  const revisableLeases = useSelector(selectRevisableLeases);
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = [
    ...depositLeases.map((lease) => <DepositTaskRow key={`deposit:${lease.id}`} lease={lease} />),
    ...revisableLeases.map((lease) => (
      <RevisionTaskRow key={`revision:${lease.id}`} lease={lease} />
    )),
  ];
  if (rows.length === 0) return null;

  const hiddenRowCount = isExpanded ? 0 : Math.max(rows.length - COLLAPSED_ROW_COUNT, 0);
  return (
    <RowGroup>
      {rows.slice(0, rows.length - hiddenRowCount)}
      {hiddenRowCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('home.showMore', { count: hiddenRowCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
