import {RootStack} from '../rootStack';

export type SalesParamList = {
  VisitDetail: {visitId: string};
};

export const salesScreens = <RootStack.Group>{null}</RootStack.Group>;
