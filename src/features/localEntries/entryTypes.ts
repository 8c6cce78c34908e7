/** The data that exists only on this phone. These types are the stored format: see entryKeys.ts. */
import type {StockLimits, VisitDraft} from '../../domain/visitDraft';
import type {ErrorDetail, Kit, Machine, VisitInputRequest} from '../../services/generatedApi';

export type SyncState = 'local' | 'synced' | 'failed';

export interface UploadStatus {
  syncState: SyncState;
  /** The server's reasons, when `syncState` is 'failed'. */
  errors: ErrorDetail[];
  /** The cursor of the first pull after the upload. Snapshots from then on include the entry. */
  syncedCursor: number | null;
}

export const WAITING_STATUS: UploadStatus = {syncState: 'local', errors: [], syncedCursor: null};

export interface CompletedVisit extends VisitInputRequest {
  id: string;
  kitId: string | null;
  photoIds: string[];
  /** A copy, so that a refused visit can be fixed after the machine has left the snapshot. */
  machine: Machine;
  stockLimits: StockLimits;
}

export type LocalVisit = CompletedVisit & UploadStatus;

export interface LocalKit extends UploadStatus {
  kit: Kit;
}

/** A photo whose file is on this phone. The entry and the file are deleted after the upload. */
export interface LocalPhoto extends UploadStatus {
  id: string;
  visitId: string;
}

interface EntryByCollection {
  drafts: VisitDraft;
  visits: LocalVisit;
  kits: LocalKit;
  photos: LocalPhoto;
}

export type Collection = keyof EntryByCollection;

export type LocalEntries = {[Name in Collection]: Record<string, EntryByCollection[Name]>};

/** New values by collection and id. Null deletes an entry. */
export type EntryChanges = {[Name in Collection]?: Record<string, EntryByCollection[Name] | null>};
