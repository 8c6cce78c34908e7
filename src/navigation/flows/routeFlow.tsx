import {KitScreen} from '../../screens/kit/KitScreen';
import {RouteEditorScreen} from '../../screens/routes/RouteEditorScreen';
import {RouteSummaryScreen} from '../../screens/routeSummary/RouteSummaryScreen';
import {RootStack} from '../rootStack';

export type RouteParamList = {
  RouteEditor: {routeId?: string};
  Kit: {kitId: string};
  RouteSummary: {kitId: string};
};

export const routeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="RouteEditor" component={RouteEditorScreen} />
    <RootStack.Screen name="Kit" component={KitScreen} />
    <RootStack.Screen name="RouteSummary" component={RouteSummaryScreen} />
  </RootStack.Group>
);
