import {RootStack} from '../rootStack';

export type UploadParamList = {
  Uploads: undefined;
};

export const uploadScreens = <RootStack.Group>{null}</RootStack.Group>;
