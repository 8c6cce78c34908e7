import type {PickedFile, RemoteFile} from '../../src/device/DeviceServices';
import type {FileHost} from '../standIns/files';
import {drawMachinePhoto} from './drawMachinePhoto';

function createFileForm(content: Blob, fileName: string): FormData {
  const form = new FormData();
  form.append('file', content, fileName);
  return form;
}

async function downloadFile({url, headers}: RemoteFile): Promise<Blob> {
  const response = await fetch(url, {headers});
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}`);
  }
  return response.blob();
}

function pickSpreadsheet(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          name: file.name,
          byteCount: file.size,
          createUploadForm: () => createFileForm(file, file.name),
        },
      );
    };
    input.click();
  });
}

export const browserFileHost: FileHost = {
  createPhoto: drawMachinePhoto,
  createUploadForm: async url =>
    createFileForm(await downloadFile({url, headers: {}}), 'photo.jpg'),
  downloadAsUri: async file => URL.createObjectURL(await downloadFile(file)),
  downloadAsText: async file => (await downloadFile(file)).text(),
  pickSpreadsheet,
};
