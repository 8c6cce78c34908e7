import {ImportScreen} from '../../screens/imports/ImportScreen';
import type {ImportKind} from '../../services/generatedApi';
import {RootStack} from '../rootStack';

export type SetupParamList = {
  Import: {kind: ImportKind};
};

export const setupScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Import" component={ImportScreen} />
  </RootStack.Group>
);
