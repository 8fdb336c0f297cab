import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  EmptyState,
  HeaderButton,
  ListScreen,
  RowGroup,
  SectionHeader,
  StatsCard,
} from '../../components';
import { InspectionRow } from '../../features/inspections/InspectionRow';
import { isSigned, selectInspectionGroups } from '../../features/inspections/selectors';
import { useFocusedSelector } from '../../features/inspections/useFocusedSelector';
import { useOpenNewInspection } from '../../features/inspections/useOpenNewInspection';
import { LoadFallback } from '../../features/records/LoadFallback';
import { PendingBanner } from '../../features/sync/PendingBanner';
import { selectLoadState, synchronize } from '../../sync';

function renderGroup({ item: { property, inspections } }) {
  return (
    <View className="mb-2.5 gap-2.5">
      <SectionHeader title={property.label} />
      <RowGroup>
        {inspections.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
      </RowGroup>
    </View>
  );
}

function InspectionStats({ groups }) {
  const { t } = useTranslation('inspections');
  const inspections = groups.flatMap((group) => group.inspections);
  const signedCount = inspections.filter(isSigned).length;
  const counts = {
    drafts: inspections.length - signedCount,
    signed: signedCount,
    properties: groups.length,
  };
  const stats = Object.entries(counts).map(([key, count]) => ({
    value: count,
    label: t(`tab.stats.${key}`, { count }),
  }));
  return <StatsCard stats={stats} />;
}

export function InspectionsScreen() {
  const { t } = useTranslation('inspections');
  const dispatch = useDispatch();
  const openNewInspection = useOpenNewInspection();
  const groups = useFocusedSelector(selectInspectionGroups);
  const isLoaded = useSelector(selectLoadState) === 'ready';

  const emptyState = (
    <EmptyState
      illustration="inspection"
      title={t('tab.emptyTitle')}
      message={t('tab.emptyMessage')}
      actionLabel={t('tab.emptyAction')}
      actionIcon="plus"
      onAction={() => openNewInspection()}
    />
  );

  return (
    <ListScreen
      large
      title={t('tab.title')}
      overlap={groups.length > 0}
      actions={
        <HeaderButton icon="plus" label={t('new.title')} onPress={() => openNewInspection()} />
      }
      header={
        <>
          {groups.length > 0 && <InspectionStats groups={groups} />}
          <PendingBanner />
        </>
      }
      empty={isLoaded ? emptyState : <LoadFallback />}
      data={groups}
      keyExtractor={(group) => group.property.id}
      renderItem={renderGroup}
      onRefresh={() => dispatch(synchronize())}
    />
  );
}
