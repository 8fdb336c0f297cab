import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Text } from '../../components';
import { selectFlaggedCount, selectPendingCount, selectSyncBlocker } from './selectors';

/** Longer than the Undo hold, so that a swipe on a good connection never shows the banner. */
const SLOW_SYNC_DELAY_MS = 10_000;

const TONE_CLASSES = { partial: 'bg-partial-tint', late: 'bg-late-tint' };

export const BLOCKER_ICONS = {
  lostOperations: 'alert-circle-outline',
  sessionExpired: 'account-lock-outline',
  storageFull: 'alert-circle-outline',
  offline: 'cloud-off-outline',
  unreachable: 'cloud-alert-outline',
};

function useIsSyncSlow(hasPendingItems) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!hasPendingItems) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingItems]);
  return isSlow;
}

function useBannerContent() {
  const { t } = useTranslation('sync');
  const pendingCount = useSelector(selectPendingCount);
  const flaggedCount = useSelector(selectFlaggedCount);
  const blocker = useSelector(selectSyncBlocker);
  const isSyncSlow = useIsSyncSlow(pendingCount > 0);

  if (flaggedCount > 0) {
    const title = t('banner.rejected', { count: flaggedCount });
    return { tone: 'late', icon: 'alert-circle-outline', title };
  }
  const icon = BLOCKER_ICONS[blocker] ?? 'cloud-upload-outline';
  if (pendingCount > 0 && (blocker || isSyncSlow)) {
    const title = t('banner.pending', { count: pendingCount });
    return { tone: 'partial', icon, title, detail: t(`banner.details.${blocker ?? 'sending'}`) };
  }
  return blocker && { tone: 'partial', icon, title: t(`blockers.${blocker}.title`) };
}

/** Shows the count of flagged or delayed items, or the sync blocker. Otherwise renders nothing. */
export function PendingBanner() {
  const navigation = useNavigation();
  const content = useBannerContent();
  if (!content) return null;

  const { tone, icon, title, detail } = content;
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('PendingItems')}
      className={`min-h-11 flex-row items-center gap-3 rounded-control px-3.5 py-2 active:opacity-70 ${TONE_CLASSES[tone]}`}
    >
      <Icon name={icon} color={tone} />
      <Text color={tone} className="flex-1">
        <Text color={tone} weight="semibold">
          {title}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
      <Icon name="chevron-right" color={tone} />
    </Pressable>
  );
}
