import {downloadFile, exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {HttpStatusCode} from 'axios';
import {v4 as createUuid} from 'uuid';

import type {RemoteFile} from '../DeviceServices';

const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

/** React Native's FormData streams a part that has a `uri` from disk. */
export function createFileForm(file: {uri: string; name: string; type: string}): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

export async function deleteFile(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Downloads under a temporary name, so that `path` never holds a partial file. */
export async function saveRemoteFile({url, headers}: RemoteFile, path: string): Promise<void> {
  const temporaryPath = `${path}.${createUuid()}`;
  try {
    const {statusCode} = await downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      cacheable: false,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
    }).promise;
    if (statusCode !== HttpStatusCode.Ok) {
      throw new Error(`GET ${url} returned status ${statusCode}`);
    }
    await deleteFile(path);
    await moveFile(temporaryPath, path);
  } finally {
    await deleteFile(temporaryPath);
  }
}
