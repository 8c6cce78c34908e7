import type {NavigatorScreenParams} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {AccountParamList} from './flows/accountFlow';
import type {AlertParamList} from './flows/alertFlow';
import type {MachineParamList} from './flows/machineFlow';
import type {RouteParamList} from './flows/routeFlow';
import type {SalesParamList} from './flows/salesFlow';
import type {SetupParamList} from './flows/setupFlow';
import type {UploadParamList} from './flows/uploadFlow';
import type {VisitParamList} from './flows/visitFlow';

export type SetupTab = 'products' | 'warehouses' | 'machines' | 'drivers';

export type TabParamList = {
  Today: undefined;
  Sales: undefined;
  Machines: undefined;
  Routes: undefined;
  Setup: {tab: SetupTab} | undefined;
  NotificationsTab: undefined;
  SettingsTab: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AlertParamList &
  MachineParamList &
  RouteParamList &
  SalesParamList &
  SetupParamList &
  UploadParamList &
  VisitParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export const RootStack = createNativeStackNavigator<RootParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On iOS, the stack's screens override the StatusBar component.
  statusBarStyle: 'light',
};

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
