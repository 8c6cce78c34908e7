import {RootStack} from '../rootStack';

export type MachineParamList = {
  MachineDetail: {machineId: string};
  MachineEditor: {machineId?: string; copyFromMachineId?: string};
};

export const machineScreens = <RootStack.Group>{null}</RootStack.Group>;
