import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useEffect, useMemo} from 'react';

import {linkDismissed} from '../features/accounts/signInLinkSlice';
import {selectSessionPhase} from '../features/session/sessionSelectors';
import {selectMembership} from '../features/snapshot/snapshotSelectors';
import {MembershipContext} from '../hooks/useMembership';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {SignInLinkSheet} from '../screens/auth/SignInLinkSheet';
import {useTheme} from '../theme/useTheme';
import {onboardingScreens, signInScreens} from './flows/accountFlow';
import {watchSignInLinks} from './linking';
import {MemberNavigator} from './MemberNavigator';
import {RootStack, STACK_OPTIONS} from './rootStack';

export function RootNavigator(): ReactElement {
  const {colors, isDark} = useTheme();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSessionPhase);
  const linkToken = useAppSelector(state => state.signInLink.pendingToken);
  const membership = useAppSelector(selectMembership);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  useEffect(() => dispatch(watchSignInLinks()), [dispatch]);

  return (
    <>
      {/* The container holds the open screens, which a change of role must close. */}
      <NavigationContainer key={membership?.member.role} theme={theme}>
        {membership ? (
          <MembershipContext value={membership}>
            <MemberNavigator />
          </MembershipContext>
        ) : (
          <RootStack.Navigator screenOptions={STACK_OPTIONS}>
            {phase === 'noOrganization' ? onboardingScreens : signInScreens}
          </RootStack.Navigator>
        )}
      </NavigationContainer>
      {linkToken !== null && (
        <SignInLinkSheet
          key={linkToken}
          token={linkToken}
          onClose={() => dispatch(linkDismissed())}
        />
      )}
    </>
  );
}
