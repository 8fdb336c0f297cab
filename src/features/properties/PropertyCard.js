import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Card, Divider, IconDisc, LinkButton, Row, Text } from '../../components';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectRentSummary } from '../records/selectors';
import { PropertyChip } from './PropertyChip';
import { formatAddressLine, getPropertyIcon } from './propertyTypes';
import { selectOccupantNames } from './selectors';

function CardFooter({ text, children }) {
  return (
    <>
      <Divider />
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 py-3">
        <Text variant="secondary" numberOfLines={1} className="grow basis-32">
          {text}
        </Text>
        {children}
      </View>
    </>
  );
}

function RentedFooter({ property, monthlyCents }) {
  const { t } = useTranslation('properties');
  const { formatCents, formatNumber } = useFormatters();
  const occupantNames = useSelector((state) => selectOccupantNames(state, property.id));
  const surface =
    property.surfaceM2 && t('surfaceValue', { surface: formatNumber(property.surfaceM2) });
  const detail = property.furnished ? t('furnishedShort') : surface;
  return (
    <CardFooter text={joinDetails([occupantNames, detail])}>
      <Text variant="secondary">
        <Text variant="row" weight="bold">
          {formatCents(monthlyCents)}
        </Text>
        {` ${t('perMonth')}`}
      </Text>
    </CardFooter>
  );
}

export const PropertyCard = memo(function PropertyCard({ record: property }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const summary = useSelector(
    (state) => selectRentSummary(state, 'properties', property.id),
    shallowEqual,
  );
  const params = { propertyId: property.id };
  const openDetail = () => navigation.navigate('PropertyDetail', params);
  // A vacant card holds a second button, so only its row opens the property.
  const isVacant = !summary.hasActiveLease && !property.archived;
  return (
    <Card padded={false} className="mb-2.5 px-4 pt-0.5" onPress={isVacant ? undefined : openDetail}>
      <Row
        leading={
          !isNarrow && (
            <IconDisc
              icon={getPropertyIcon(property.type)}
              tone={property.archived ? 'neutral' : 'accent'}
            />
          )
        }
        title={property.label}
        subtitle={
          <Text variant="secondary" numberOfLines={1}>
            {formatAddressLine(property.address)}
          </Text>
        }
        trailing={<PropertyChip property={property} rentStatus={summary.status} />}
        onPress={isVacant ? openDetail : undefined}
      />
      {summary.hasActiveLease && (
        <RentedFooter property={property} monthlyCents={summary.monthlyCents} />
      )}
      {isVacant && (
        <CardFooter text={t('noCurrentLease')}>
          <LinkButton
            label={t('addLease')}
            onPress={() => navigation.navigate('LeaseForm', params)}
          />
        </CardFooter>
      )}
    </Card>
  );
});
