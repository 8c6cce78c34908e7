import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {useOpenTappedBanners} from '../features/notifications/useOpenNotification';
import {useUnreadCount} from '../features/notifications/useUnreadCount';
import {selectKits, selectRoutes} from '../features/snapshot/snapshotSelectors';
import {useReopenVisit} from '../features/visits/useReopenVisit';
import {useMembership} from '../hooks/useMembership';
import {useAppSelector} from '../hooks/useStore';
import {MachinesScreen} from '../screens/machines/MachinesScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {RoutesScreen} from '../screens/routes/RoutesScreen';
import {SalesScreen} from '../screens/sales/SalesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SetupScreen} from '../screens/setup/SetupScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import type {RootState} from '../store';
import type {TabParamList} from './rootStack';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** A started kit counts too, so that it can be finished after its route was reassigned. */
function selectIsDriving(state: RootState): boolean {
  return selectRoutes(state).length > 0 || selectKits(state).some(kit => kit.status === 'locked');
}

export function TabNavigator(): ReactElement {
  const {isManager} = useMembership();
  const isDriving = useAppSelector(selectIsDriving);
  const unreadCount = useUnreadCount();
  useReopenVisit();
  useOpenTappedBanners();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {isManager ? (
        <>
          <Tab.Screen name="Sales" component={SalesScreen} />
          <Tab.Screen name="Machines" component={MachinesScreen} />
          <Tab.Screen name="Routes" component={RoutesScreen} />
          <Tab.Screen name="Setup" component={SetupScreen} />
          {isDriving && <Tab.Screen name="Today" component={TodayScreen} />}
        </>
      ) : (
        <>
          <Tab.Screen name="Today" component={TodayScreen} />
          <Tab.Screen name="Machines" component={MachinesScreen} />
          <Tab.Screen
            name="NotificationsTab"
            component={NotificationsScreen}
            options={{tabBarBadge: unreadCount}}
          />
          <Tab.Screen name="SettingsTab" component={SettingsScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}
