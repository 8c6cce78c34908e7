import {MachineEditorScreen} from '../../screens/machineEditor/MachineEditorScreen';
import {RootStack} from '../rootStack';

export type MachineParamList = {
  MachineDetail: {machineId: string};
  MachineEditor: {machineId?: string; copyFromMachineId?: string};
};

export const machineScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MachineEditor" component={MachineEditorScreen} />
  </RootStack.Group>
);
