import type {ReactElement} from 'react';

import {useLiveUpdates} from '../features/notifications/useLiveUpdates';
import {accountScreens} from './flows/accountFlow';
import {alertScreens} from './flows/alertFlow';
import {machineScreens} from './flows/machineFlow';
import {routeScreens} from './flows/routeFlow';
import {salesScreens} from './flows/salesFlow';
import {setupScreens} from './flows/setupFlow';
import {uploadScreens} from './flows/uploadFlow';
import {visitScreens} from './flows/visitFlow';
import {RootStack, STACK_OPTIONS} from './rootStack';
import {TabNavigator} from './TabNavigator';

export function MemberNavigator(): ReactElement {
  useLiveUpdates();
  return (
    <RootStack.Navigator screenOptions={STACK_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {alertScreens}
      {machineScreens}
      {routeScreens}
      {salesScreens}
      {setupScreens}
      {uploadScreens}
      {visitScreens}
    </RootStack.Navigator>
  );
}
