import {selectUploads, type Upload} from '../../features/uploads/uploadSelectors';
import type {RootState} from '../../store';
import type {Tone} from '../../theme/colors';
import {formatCount} from '../../utils/formatNumbers';
import {createShallowEqualSelector} from '../../utils/selectors';
import type {IconName} from '../Icon';

export interface BannerContent {
  tone: Tone;
  icon: IconName;
  message: string;
}

/** Counts only what matters most to the driver, so that the banner stays short. */
function countUploads(uploads: Upload[]): {count: number; subject: string} {
  const visitCount = uploads.filter(upload => upload.collection === 'visits').length;
  const photoCount = uploads.filter(upload => upload.collection === 'photos').length;
  if (visitCount > 0) {
    return {count: visitCount, subject: formatCount(visitCount, 'visit')};
  }
  return photoCount > 0
    ? {count: photoCount, subject: formatCount(photoCount, 'photo')}
    : {count: 1, subject: 'Your kit'};
}

function describeSavedUploads(uploads: Upload[]): string {
  const {count, subject} = countUploads(uploads);
  return `${subject} ${count === 1 ? 'is' : 'are'} saved on this phone.`;
}

/** The most urgent thing to say about saving and uploading, or null if all is well. */
export const selectBannerContent = createShallowEqualSelector(
  [(state: RootState) => state.syncStatus, selectUploads],
  ({hasWriteFailed, isOffline, uploadFailureCount}, uploads): BannerContent | null => {
    const failedUploads = uploads.filter(({entry}) => entry.syncState === 'failed');
    if (hasWriteFailed) {
      const message = 'Can’t save on this phone. Free up storage, and keep Fillrun open.';
      return {tone: 'danger', icon: 'warning', message};
    }
    if (failedUploads.length > 0) {
      const message = `${countUploads(failedUploads).subject} couldn’t be uploaded.`;
      return {
        tone: 'danger',
        icon: 'alert-circle',
        message: isOffline ? `Offline. ${message}` : message,
      };
    }
    if (isOffline) {
      const detail =
        uploads.length > 0 ? describeSavedUploads(uploads) : 'Nothing is waiting to upload.';
      return {tone: 'warning', icon: 'cloud-offline', message: `Offline. ${detail}`};
    }
    if (uploadFailureCount > 0 && uploads.length > 0) {
      return {tone: 'warning', icon: 'time', message: `Retrying. ${describeSavedUploads(uploads)}`};
    }
    return null;
  },
);
