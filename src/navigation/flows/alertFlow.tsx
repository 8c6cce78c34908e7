import {NotificationsScreen} from '../../screens/notifications/NotificationsScreen';
import {RootStack} from '../rootStack';

export type AlertParamList = {
  Notifications: undefined;
};

export const alertScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
  </RootStack.Group>
);
