import {SignInScreen} from '../../screens/auth/SignInScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {RootStack} from '../rootStack';

export type AccountParamList = {
  SignIn: undefined;
  Settings: undefined;
};

export const signInScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
  </RootStack.Group>
);

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </RootStack.Group>
);
