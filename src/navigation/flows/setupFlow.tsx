import {RootStack} from '../rootStack';

export type SetupParamList = {
  Import: {kind: 'products' | 'machines'};
};

export const setupScreens = <RootStack.Group>{null}</RootStack.Group>;
