import type {PhotoSource} from '../../components/photos/usePhotoUri';
import {countFilledUnits} from '../../domain/visitLines';
import type {LocalPhoto, LocalVisit, SyncState} from '../../features/localEntries/entryTypes';
import type {VisitPhoto, VisitSummary} from '../../services/generatedApi';

export interface HistoryVisit extends Pick<
  VisitSummary,
  'id' | 'kind' | 'completedAt' | 'driverName' | 'unitsFilled' | 'isVoided'
> {
  skipReason?: string | null;
  note?: string;
  /** Set only for a visit that was made on this phone. */
  syncState?: SyncState;
}

export interface PhotoGroup {
  visitId: string;
  timestamp: string;
  photos: PhotoSource[];
}

/** Merges the server's visits with this phone's, newest first. The server's figures win. */
export function mergeVisits(
  serverVisits: readonly VisitSummary[],
  localVisits: readonly LocalVisit[],
  driverName: string,
): HistoryVisit[] {
  const visitsById = new Map<string, HistoryVisit>();
  for (const visit of localVisits) {
    const unitsFilled = countFilledUnits(visit);
    visitsById.set(visit.id, {...visit, driverName, unitsFilled, isVoided: false});
  }
  for (const visit of serverVisits) {
    visitsById.set(visit.id, {...visit, syncState: visitsById.get(visit.id)?.syncState});
  }
  return [...visitsById.values()].sort(
    (first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt),
  );
}

/** Groups the server's photos and those still on this phone by visit, newest first. */
export function groupPhotosByVisit(
  serverPhotos: readonly VisitPhoto[],
  localVisits: readonly LocalVisit[],
  localPhotosById: Record<string, LocalPhoto>,
): PhotoGroup[] {
  const groups = new Map<string, PhotoGroup>();
  for (const {id: visitId, completedAt, photoIds} of localVisits) {
    const photos = photoIds.filter(id => id in localPhotosById).map(id => ({id}));
    groups.set(visitId, {visitId, timestamp: completedAt, photos});
  }
  for (const {id, url, visitId, createdAt} of serverPhotos) {
    const group = groups.get(visitId) ?? {visitId, timestamp: createdAt, photos: []};
    groups.set(visitId, group);
    if (!group.photos.some(photo => photo.id === id)) {
      group.photos.push({id, url});
    }
  }
  return [...groups.values()]
    .filter(({photos}) => photos.length > 0)
    .sort((first, second) => Date.parse(second.timestamp) - Date.parse(first.timestamp));
}
