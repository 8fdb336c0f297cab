import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Card, Chip, Divider, IconDisc, Text, ValueRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { RentSummaryRows } from '../records/RentSummaryRows';
import { selectRentSummary } from '../records/selectors';
import { PropertyChip } from './PropertyChip';
import { getPropertyIcon } from './propertyTypes';

export function PropertySummaryCard({ property }) {
  const { t } = useTranslation('properties');
  const { formatNumber } = useFormatters();
  const summary = useSelector(
    (state) => selectRentSummary(state, 'properties', property.id),
    shallowEqual,
  );
  const { label, address, type, furnished, surfaceM2, energyClass, ownerName } = property;
  return (
    <Card raised>
      <View className="flex-row gap-3">
        <IconDisc icon={getPropertyIcon(type)} size={52} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {label}
          </Text>
          <Text variant="secondary" selectable>
            {address}
          </Text>
        </View>
      </View>
      <View className="mt-3 flex-row flex-wrap gap-1.5">
        <PropertyChip property={property} rentStatus={summary.status} />
        <Chip icon={getPropertyIcon(type)} label={t(`types.${type}`)} />
        {Boolean(surfaceM2) && (
          <Chip
            icon="ruler-square"
            label={t('surfaceValue', { surface: formatNumber(surfaceM2) })}
          />
        )}
        {furnished && <Chip icon="sofa-outline" label={t('fields.furnished')} />}
        {energyClass && (
          <Chip icon="lightning-bolt-outline" label={t('energyValue', { energyClass })} />
        )}
      </View>
      <RentSummaryRows summary={summary} />
      {ownerName && (
        <>
          <Divider className="my-3" />
          <ValueRow label={t('owner')} value={ownerName} />
        </>
      )}
    </Card>
  );
}
