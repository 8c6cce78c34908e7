import {RootStack} from '../rootStack';

export type AlertParamList = {
  Notifications: undefined;
};

export const alertScreens = <RootStack.Group>{null}</RootStack.Group>;
