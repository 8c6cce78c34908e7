import type {PhotoFiles, RemoteFile, Sharing} from '../../src/device/DeviceServices';
import type {DeviceControls, DeviceSettings} from './deviceControls';
import {assertConnected} from './network';
import {type Disk, listKeys} from './storage';

export const PHOTO_PREFIX = 'photos/';

/** The file operations that differ between the browser and Jest. Photos are data URLs. */
export interface FileHost {
  createPhoto(): string;
  createUploadForm(dataUrl: string): Promise<FormData>;
  downloadAsUri(file: RemoteFile): Promise<string>;
  downloadAsText(file: RemoteFile): Promise<string>;
  pickSpreadsheet: Sharing['pickSpreadsheet'];
}

export function createPhotoFiles(
  disk: Disk,
  fileHost: FileHost,
  settings: DeviceSettings,
): PhotoFiles {
  return {
    getPhotoUri: photoId => disk.get(PHOTO_PREFIX + photoId) ?? '',
    async createUploadForm(photoId) {
      const dataUrl = disk.get(PHOTO_PREFIX + photoId);
      return dataUrl ? fileHost.createUploadForm(dataUrl) : null;
    },
    listPhotoIds: async () => listKeys(disk, PHOTO_PREFIX),
    deletePhoto: async photoId => disk.delete(PHOTO_PREFIX + photoId),
    async downloadPhoto(_photoId, file) {
      assertConnected(settings);
      return fileHost.downloadAsUri(file);
    },
  };
}

export function createSharing(fileHost: FileHost, controls: DeviceControls): Sharing {
  return {
    pickSpreadsheet: fileHost.pickSpreadsheet,
    async shareCsv(fileName, file) {
      assertConnected(controls.settings);
      controls.sharedItems.push({fileName, text: await fileHost.downloadAsText(file)});
    },
    async shareText(text) {
      controls.sharedItems.push({text});
    },
  };
}
