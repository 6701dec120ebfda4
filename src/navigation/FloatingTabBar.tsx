import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { BlurPanel } from '../components/BlurPanel';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import type { TabName } from './routes';

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  scan: { selected: 'scan', unselected: 'scan-outline' },
  history: { selected: 'time', unselected: 'time-outline' },
  inventory: { selected: 'file-tray-stacked', unselected: 'file-tray-stacked-outline' },
  settings: { selected: 'settings', unselected: 'settings-outline' },
};

// On iOS the roles `tab` and `tablist` set no trait. VoiceOver reads the buttons of a `tabbar` as tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Ten characters at the default text size, with their margin. */
const WIDEST_LABEL_WIDTH = 64;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [tabWidth, setTabWidth] = useState(0);
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(indicatorOffset) }] }));

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: insets.bottom + 10 }]}
    >
      <BlurPanel>
        <View
          {...TAB_LIST_PROPS}
          collapsable={false}
          onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / state.routes.length)}
          style={styles.tabs}
        >
          <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
          {state.routes.map((route, index) => {
            const name = route.name as TabName;
            const isSelected = index === state.index;
            const color = isSelected ? 'success' : 'secondary';
            const label = t(`common.tabs.${name}`);
            return (
              <Touchable
                key={route.key}
                role={TAB_ROLE}
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => selectTab(route, isSelected)}
                style={styles.tab}
              >
                <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} size={22} color={color} />
                <AppText
                  variant="micro"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={Math.max(1, tabWidth / WIDEST_LABEL_WIDTH)}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </BlurPanel>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { position: 'absolute', left: 16, right: 16, bottom: 0, pointerEvents: 'box-none' },
  tabs: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: palette.success.tint,
    borderWidth: 1,
    borderColor: palette.success.outline,
    borderRadius: RADII.tabBar - 1,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 10 },
}));
