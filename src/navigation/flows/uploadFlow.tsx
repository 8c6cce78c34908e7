import {UploadsScreen} from '../../screens/uploads/UploadsScreen';
import {RootStack} from '../rootStack';

export type UploadParamList = {
  Uploads: undefined;
};

export const uploadScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Uploads" component={UploadsScreen} />
  </RootStack.Group>
);
