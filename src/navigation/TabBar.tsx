import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../components/AppText';
import {CountBadge} from '../components/CountBadge';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import type {TabParamList} from './rootStack';

const TABS = {
  Today: {label: 'Today', icon: 'today'},
  Sales: {label: 'Sales', icon: 'stats-chart'},
  Machines: {label: 'Machines', icon: 'grid'},
  Routes: {label: 'Routes', icon: 'map'},
  Setup: {label: 'Setup', icon: 'construct'},
  NotificationsTab: {label: 'Notifications', icon: 'notifications'},
  SettingsTab: {label: 'Settings', icon: 'settings'},
} as const satisfies Record<keyof TabParamList, {label: string; icon: IconName}>;

export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {state.routes.map((route, index) => {
        const {label, icon} = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const unreadCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <CountBadge count={unreadCount} />
            </View>
            <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm},
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.accentTint},
}));
