import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import {Share as TextShare} from 'react-native';
import FileShare from 'react-native-share';

import type {PickedFile, Sharing} from '../DeviceServices';
import {createFileForm, saveRemoteFile} from './files';

// Android's file providers label a CSV file with any of these types.
const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xls, types.xlsx].flat();

async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({type: SPREADSHEET_TYPES});
    const part = {
      uri: file.uri,
      name: file.name ?? 'spreadsheet',
      type: file.type ?? 'application/octet-stream',
    };
    return {name: part.name, byteCount: file.size, createUploadForm: () => createFileForm(part)};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const sharing: Sharing = {
  pickSpreadsheet,
  async shareCsv(fileName, file) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await saveRemoteFile(file, path);
    await FileShare.open({url: encodeURI(`file://${path}`), type: 'text/csv', failOnCancel: false});
  },
  async shareText(message) {
    await TextShare.share({message});
  },
};
