import {RootStack} from '../rootStack';

export type VisitParamList = {
  /** Without a kit, the stop is unplanned. */
  Stop: {machineId: string; kitId?: string};
};

export const visitScreens = <RootStack.Group>{null}</RootStack.Group>;
