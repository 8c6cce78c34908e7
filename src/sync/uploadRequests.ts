import type {AxiosRequestConfig} from 'axios';

import type {PhotoFiles} from '../device/DeviceServices';
import type {LocalPhoto, LocalVisit} from '../features/localEntries/entryTypes';
import type {Upload} from '../features/uploads/uploadSelectors';

/** The server recognizes a repeat by its body, so a stored visit must always give the same one. */
function createVisitRequest(visit: LocalVisit): AxiosRequestConfig {
  const {id, machineId, kind, startedAt, completedAt, skipReason, note, cashCollected, lines} =
    visit;
  return {
    method: 'PUT',
    url: `/visits/${id}`,
    data: {machineId, kind, startedAt, completedAt, skipReason, note, cashCollected, lines},
  };
}

async function createPhotoRequest(
  {id, visitId}: LocalPhoto,
  photoFiles: PhotoFiles,
): Promise<AxiosRequestConfig | null> {
  const form = await photoFiles.createUploadForm(id).catch(() => null);
  form?.append('id', id);
  return form && {method: 'POST', url: `/visits/${visitId}/photos`, data: form};
}

/** Resolves to null for a photo whose file cannot be read. */
export async function createUploadRequest(
  upload: Upload,
  photoFiles: PhotoFiles,
): Promise<AxiosRequestConfig | null> {
  switch (upload.collection) {
    case 'visits':
      return createVisitRequest(upload.entry);
    case 'kits':
      return {method: 'PUT', url: `/kits/${upload.id}`, data: upload.entry.kit};
    case 'photos':
      return createPhotoRequest(upload.entry, photoFiles);
  }
}
