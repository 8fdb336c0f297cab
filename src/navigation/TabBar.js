import { useTranslation } from 'react-i18next';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../components';

const TAB_ICONS = {
  Home: 'home',
  Properties: 'office-building',
  Tenants: 'account-group',
  Inspections: 'clipboard-check',
  Documents: 'file-document',
};

const NARROW_WIDTH = 360;
// VoiceOver ignores the tab and tablist roles; it announces tabs inside an iOS-only tabbar.
const TAB_LIST_ROLE = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** Each tab grows from its label's width, so that "États des lieux" fits at 320 points. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const fontSize = useWindowDimensions().width < NARROW_WIDTH ? 10 : 11;

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      {...TAB_LIST_ROLE}
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => openTab(route)}
            className="h-[58px] min-w-14 grow basis-auto items-center justify-center gap-0.5 active:opacity-60"
          >
            <Icon
              name={isActive ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
              size={25}
              color={color}
            />
            <Text
              variant="caption"
              weight="medium"
              color={color}
              allowFontScaling={false}
              style={{ fontSize }}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
