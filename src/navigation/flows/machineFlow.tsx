import {MachineDetailScreen} from '../../screens/machineDetail/MachineDetailScreen';
import type {EditorTab} from '../../screens/machineEditor/components/MachineEditor';
import {MachineEditorScreen} from '../../screens/machineEditor/MachineEditorScreen';
import {RootStack} from '../rootStack';

export type MachineParamList = {
  MachineDetail: {machineId: string};
  MachineEditor: {machineId?: string; copyFromMachineId?: string; tab?: EditorTab};
};

export const machineScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MachineDetail" component={MachineDetailScreen} />
    <RootStack.Screen name="MachineEditor" component={MachineEditorScreen} />
  </RootStack.Group>
);
