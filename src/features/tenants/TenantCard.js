import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar, Card, Icon, Row, Text } from '../../components';
import { getTenantInitials, getTenantName } from '../../domain/tenants';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { RecordChip } from '../records/RecordChip';
import { selectRentSummary } from '../records/selectors';
import { selectRentedPropertyLabels } from './selectors';

export const TenantCard = memo(function TenantCard({ record: tenant }) {
  const { t } = useTranslation('tenants');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const rentStatus = useSelector((state) => selectRentSummary(state, 'tenants', tenant.id).status);
  const propertyLabels = useSelector((state) => selectRentedPropertyLabels(state, tenant.id));
  const subtitle = (
    <>
      <Text variant="secondary" numberOfLines={1}>
        {propertyLabels || t('records:noCurrentLease')}
      </Text>
      {tenant.emailSuspect && (
        <View className="flex-row items-center gap-1">
          <Icon name="email-alert-outline" size={15} color="late" />
          <Text variant="secondary" weight="medium" color="late" className="flex-1">
            {t('suspectEmail.flag')}
          </Text>
        </View>
      )}
    </>
  );
  return (
    <Card
      padded={false}
      className="mb-2.5 px-4 py-1"
      onPress={() => navigation.navigate('TenantDetail', { tenantId: tenant.id })}
    >
      <Row
        leading={
          !isNarrow && (
            <Avatar
              initials={getTenantInitials(tenant)}
              tone={tenant.archived ? 'neutral' : 'accent'}
            />
          )
        }
        title={getTenantName(tenant)}
        subtitle={subtitle}
        trailing={
          <RecordChip
            record={tenant}
            rentStatus={rentStatus}
            fallback={<Icon name="chevron-right" />}
          />
        }
      />
    </Card>
  );
});
