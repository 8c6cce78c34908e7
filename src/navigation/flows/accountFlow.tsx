import {CheckMailScreen} from '../../screens/auth/CheckMailScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {CreateOrganizationScreen} from '../../screens/onboarding/CreateOrganizationScreen';
import {JoinOrganizationScreen} from '../../screens/onboarding/JoinOrganizationScreen';
import {WelcomeScreen} from '../../screens/onboarding/WelcomeScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {RootStack} from '../rootStack';

export type AccountParamList = {
  SignIn: undefined;
  /** `email` is absent for someone who already has a code. */
  CheckMail: {email?: string};
  Welcome: undefined;
  CreateOrganization: undefined;
  JoinOrganization: undefined;
  Settings: undefined;
};

export const signInScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CheckMail" component={CheckMailScreen} options={{animation: 'fade'}} />
  </RootStack.Group>
);

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
    <RootStack.Screen name="JoinOrganization" component={JoinOrganizationScreen} />
  </RootStack.Group>
);

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </RootStack.Group>
);
