import type {SyncChanges} from '../../src/services/generatedApi';
import {createJsonResponse, FakeBackend} from './FakeBackend';
import {buildSyncChanges} from './records';

/** Returns a backend that syncs `data`. Tests add the routes of the screen that they open. */
export function createFakeBackend(data: Partial<SyncChanges> = {}): FakeBackend {
  const backend = new FakeBackend();
  backend.setRoute('GET /sync', () => createJsonResponse(buildSyncChanges(data)));
  return backend;
}
