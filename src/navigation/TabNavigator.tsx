import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {useMembership} from '../hooks/useMembership';
import {MachinesScreen} from '../screens/machines/MachinesScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {RoutesScreen} from '../screens/routes/RoutesScreen';
import {SalesScreen} from '../screens/sales/SalesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SetupScreen} from '../screens/setup/SetupScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import type {TabParamList} from './rootStack';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const {isManager} = useMembership();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {isManager ? (
        <>
          <Tab.Screen name="Sales" component={SalesScreen} />
          <Tab.Screen name="Machines" component={MachinesScreen} />
          <Tab.Screen name="Routes" component={RoutesScreen} />
          <Tab.Screen name="Setup" component={SetupScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Today" component={TodayScreen} />
          <Tab.Screen name="Machines" component={MachinesScreen} />
          <Tab.Screen name="NotificationsTab" component={NotificationsScreen} />
          <Tab.Screen name="SettingsTab" component={SettingsScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}
