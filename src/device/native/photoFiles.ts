import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
} from '@dr.pogodin/react-native-fs';
import type {Image} from 'react-native-nitro-image';

import type {PhotoFiles} from '../DeviceServices';
import {createFileForm, deleteFile, saveRemoteFile} from './files';
import {getPhotoSize} from './photoSize';

const JPEG_QUALITY = 80;
const EXTENSION = '.jpg';
// iOS moves this directory on every update of the app, so only photo ids are stored elsewhere.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}${EXTENSION}`;
}

function getPhotoUri(photoId: string): string {
  return `file://${getPhotoPath(photoId)}`;
}

export async function savePhoto(photoId: string, image: Image): Promise<void> {
  const {width, height} = getPhotoSize(image);
  // Resizing also applies the orientation to the pixels, so it runs even at the same size.
  const resizedImage = await image.resizeAsync(width, height);
  await mkdir(PHOTO_DIRECTORY);
  await resizedImage.saveToFileAsync(getPhotoPath(photoId), 'jpg', JPEG_QUALITY);
}

export const photoFiles: PhotoFiles = {
  getPhotoUri,
  async createUploadForm(photoId) {
    if (!(await exists(getPhotoPath(photoId)))) {
      return null;
    }
    return createFileForm({
      uri: getPhotoUri(photoId),
      name: photoId + EXTENSION,
      type: 'image/jpeg',
    });
  },
  async listPhotoIds() {
    const fileNames = (await exists(PHOTO_DIRECTORY)) ? await readdir(PHOTO_DIRECTORY) : [];
    return fileNames.map(fileName => fileName.replace(EXTENSION, ''));
  },
  deletePhoto: photoId => deleteFile(getPhotoPath(photoId)),
  async downloadPhoto(photoId, file) {
    const cachePath = `${CachesDirectoryPath}/${photoId}${EXTENSION}`;
    if (!(await exists(cachePath))) {
      await saveRemoteFile(file, cachePath);
    }
    return `file://${cachePath}`;
  },
};
