import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ListScreen } from '../../components';
import { getGreetingName } from '../../domain/greeting';
import { FirstLoadState } from '../../features/rent/home/FirstLoadState';
import { HomeActions } from '../../features/rent/home/HomeActions';
import { HomeCards } from '../../features/rent/home/HomeCards';
import { HomeEmptyState } from '../../features/rent/home/HomeEmptyState';
import { HomeSectionHeader } from '../../features/rent/home/HomeSectionHeader';
import { selectHomeItems } from '../../features/rent/home/homeSelectors';
import { ListItemsContext, MovingCell } from '../../features/rent/home/MovingCell';
import { RentRow } from '../../features/rent/home/RentRow';
import { SwipeHint } from '../../features/rent/home/SwipeHint';
import { selectCurrentMonth } from '../../features/rent/selectors';
import { selectLandlord, selectLoadState, synchronize } from '../../sync';

const getItemKey = (item) => item.id;
const getItemType = (item) => item.type;

/** Leaves room to scroll the last row clear of the snackbar. */
function ListFooter() {
  return (
    <View className="pb-16">
      <SwipeHint />
    </View>
  );
}

/** Follows the current month, also past midnight, until the landlord picks another one. */
function useViewedMonth() {
  const currentMonth = useSelector(selectCurrentMonth);
  const [pickedMonth, setPickedMonth] = useState(null);
  const pickMonth = (month) => setPickedMonth(month === currentMonth ? null : month);
  return [pickedMonth ?? currentMonth, pickMonth];
}

export function HomeScreen() {
  const { t } = useTranslation('rent');
  const dispatch = useDispatch();
  const [month, pickMonth] = useViewedMonth();
  const loadState = useSelector(selectLoadState);
  const name = useSelector((state) => getGreetingName(selectLandlord(state)?.fullName ?? ''));
  const items = useSelector((state) => selectHomeItems(state, month));
  const isReady = loadState === 'ready';

  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'header' ? (
        <HomeSectionHeader section={item.id} month={month} />
      ) : (
        <RentRow rentPeriodId={item.id} viewedMonth={month} />
      ),
    [month],
  );

  return (
    <ListItemsContext value={items}>
      <ListScreen
        large
        overlap
        title={name ? t('home.greeting', { name }) : t('home.greetingAnonymous')}
        actions={<HomeActions />}
        onRefresh={() => dispatch(synchronize())}
        header={
          isReady ? (
            <HomeCards month={month} onMonthChange={pickMonth} />
          ) : (
            <FirstLoadState hasFailed={loadState === 'failed'} />
          )
        }
        empty={isReady ? <HomeEmptyState /> : null}
        ListFooterComponent={items.length > 0 ? <ListFooter /> : null}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={MovingCell}
      />
    </ListItemsContext>
  );
}
