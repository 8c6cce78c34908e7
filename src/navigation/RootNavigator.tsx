import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';

import {selectMembership} from '../features/snapshot/snapshotSelectors';
import {MembershipContext} from '../hooks/useMembership';
import {useAppSelector} from '../hooks/useStore';
import {useTheme} from '../theme/useTheme';
import {signInScreens} from './flows/accountFlow';
import {MemberNavigator} from './MemberNavigator';
import {RootStack} from './rootStack';

export function RootNavigator(): ReactElement {
  const {colors, isDark} = useTheme();
  const membership = useAppSelector(selectMembership);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme}>
      {membership ? (
        <MembershipContext value={membership}>
          <MemberNavigator />
        </MembershipContext>
      ) : (
        <RootStack.Navigator screenOptions={{headerShown: false}}>
          {signInScreens}
        </RootStack.Navigator>
      )}
    </NavigationContainer>
  );
}
