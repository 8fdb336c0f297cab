import { View } from 'react-native';

import { FieldFrame, Text } from '../../src/components';

const BEHAVIORS_BY_ADDRESS = {
  'refuse@example.com': 'Bounces at once',
  'bounce@example.com': 'Accepted, then bounces',
  'defer@example.com': 'Deferred until the send fails',
  'defer-once@example.com': 'Deferred once, then delivered',
};

export function SinkAddresses() {
  return (
    <FieldFrame label="Tenant addresses to try">
      <View className="gap-2 rounded-control bg-inset p-3">
        {Object.entries(BEHAVIORS_BY_ADDRESS).map(([address, behavior]) => (
          <View key={address}>
            <Text variant="section" color="text" selectable>
              {address}
            </Text>
            <Text variant="secondary">{behavior}</Text>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
