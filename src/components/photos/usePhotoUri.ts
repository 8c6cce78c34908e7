import {useEffect, useState} from 'react';

import {useDevice} from '../../hooks/useDevice';
import {useAppDispatch} from '../../hooks/useStore';
import {getRemoteFile} from '../../services/remoteFiles';

export interface PhotoSource {
  id: string;
  /** The address of an uploaded photo. Without it, the photo is a file on this phone. */
  url?: string;
  /** Shown in the viewer, such as the date of the visit. */
  caption?: string;
}

interface PhotoUri {
  /** Null while the photo downloads, and after the download has failed. */
  uri: string | null;
  hasFailed: boolean;
  retryDownload: () => void;
}

export function usePhotoUri({id, url}: PhotoSource): PhotoUri {
  const dispatch = useAppDispatch();
  const {photoFiles} = useDevice();
  const [downloadedUri, setDownloadedUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (url && !hasFailed) {
      photoFiles
        .downloadPhoto(id, dispatch(getRemoteFile(url)))
        .then(setDownloadedUri, () => setHasFailed(true));
    }
  }, [dispatch, hasFailed, id, photoFiles, url]);

  return {
    uri: url ? downloadedUri : photoFiles.getPhotoUri(id),
    hasFailed,
    retryDownload: () => setHasFailed(false),
  };
}
