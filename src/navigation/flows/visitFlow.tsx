import {ResumeVisitScreen} from '../../screens/stop/ResumeVisitScreen';
import {StopScreen} from '../../screens/stop/StopScreen';
import {RootStack} from '../rootStack';

export type VisitParamList = {
  /** Without a kit, the stop is unplanned. */
  Stop: {machineId: string; kitId?: string};
  /** Opens a stored draft or a refused visit, of a service or a leveling visit. */
  ResumeVisit: {visitId: string};
};

export const visitScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Stop" component={StopScreen} />
    <RootStack.Screen name="ResumeVisit" component={ResumeVisitScreen} />
  </RootStack.Group>
);
