import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxHeaderFontScale } from '../../theme/tokens';
import { Icon } from '../Icon';
import { ActionMenu } from '../overlays/ActionMenu';
import { Text } from '../Text';

const MAX_BADGE_COUNT = 9;

export function HeaderButton({ icon, label, badgeCount = 0, disabled, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-white/20">
        <Icon name={icon} color="white" />
      </View>
      {badgeCount > 0 && (
        <View className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-white px-1">
          <Text variant="caption" weight="bold" color="danger" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function HeaderTextButton({ label, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center px-0.5 active:opacity-60"
    >
      <Text variant="heading" color="white" maxFontSizeMultiplier={maxHeaderFontScale}>
        {label}
      </Text>
    </Pressable>
  );
}

export function HeaderMenu({ title, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="dots-horizontal"
        label={t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', labelKey: 'actions.back' },
  close: { icon: 'close', labelKey: 'actions.close' },
};

/** The orange header. `leading` is `back`, `close` or null. */
export function Band({
  title,
  large = false,
  leading = large ? null : 'back',
  onBack,
  actions,
  headerContent,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const leadingButton = LEADING_BUTTONS[leading];
  return (
    <View className="bg-brand pb-3" style={{ paddingTop: insets.top + 8 }}>
      <View className="absolute inset-0 overflow-hidden">
        {/* A lighter disc would take the white text above it below a contrast of 3. */}
        <View
          className="absolute -right-10 h-[200px] w-[200px] rounded-full bg-white/[0.06]"
          style={{ top: insets.top - 136 }}
        />
      </View>
      <View className="min-h-11 flex-row items-center gap-2 px-3.5">
        {leadingButton && (
          <HeaderButton
            icon={leadingButton.icon}
            label={t(leadingButton.labelKey)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View className="flex-1 px-0.5">
          {Boolean(title) && (
            <Text
              role="heading"
              variant={large ? 'title' : 'heading'}
              color="white"
              maxFontSizeMultiplier={maxHeaderFontScale}
              numberOfLines={large ? 1 : 2}
            >
              {title}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-1">{actions}</View>
      </View>
      {headerContent && <View className="px-4 pt-3">{headerContent}</View>}
    </View>
  );
}

/** Continues the band behind the first card, and scrolls with the content. */
export function BandOverlap() {
  return <View className="absolute -left-4 -right-4 top-0 h-11 bg-brand" />;
}
