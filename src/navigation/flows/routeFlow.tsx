import {RootStack} from '../rootStack';

export type RouteParamList = {
  RouteEditor: {routeId?: string};
  Kit: {kitId: string};
  RouteSummary: {kitId: string};
};

export const routeScreens = <RootStack.Group>{null}</RootStack.Group>;
