import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Divider, Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLeaseSubject } from '../leases/leaseSelectors';

/** The first card of a letter's form: the resulting amount, whose lease it is, then `children`. */
export function AmountSummaryCard({ lease, caption, cents, color, chip, children }) {
  const { formatCents } = useFormatters();
  const leaseTitle = useSelector((state) => selectLeaseSubject(state, lease).title);

  return (
    <Card raised>
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <Text variant="secondary" className="flex-1">
          {caption}
        </Text>
        {chip}
      </View>
      <Text variant="display" color={color} aria-live="polite">
        {formatCents(cents)}
      </Text>
      <Text variant="secondary">{leaseTitle}</Text>
      <Divider className="mb-2 mt-3" />
      {children}
    </Card>
  );
}
