import {RootStack} from '../rootStack';

export type VisitParamList = {
  /** Without a kit, the stop is unplanned. */
  Stop: {machineId: string; kitId?: string};
  /** Opens a stored draft or a refused visit, of a service or a leveling visit. */
  ResumeVisit: {visitId: string};
};

export const visitScreens = <RootStack.Group>{null}</RootStack.Group>;
