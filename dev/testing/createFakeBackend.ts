import {applyVisitToMachine} from '../../src/domain/applyVisitToMachine';
import type {Kit, SyncChanges, VisitInputRequest} from '../../src/services/generatedApi';
import {
  createErrorResponse,
  createJsonResponse,
  FakeBackend,
  type RouteHandler,
  type RoutePattern,
} from './FakeBackend';
import {buildSyncChanges} from './records';

/** The code of the sign-in mail that `POST /auth/link` sends. It works once per mail. */
export const LINK_TOKEN = 'ABCD2345EFGH';

type RouteTable = Record<RoutePattern, RouteHandler>;

function createSignInRoutes(data: Partial<SyncChanges>): RouteTable {
  let isLinkUsed = false;
  let sessionCount = 0;
  return {
    'POST /auth/link'() {
      isLinkUsed = false;
      return {status: 204};
    },
    'POST /auth/verify'({body}) {
      if (body.token !== LINK_TOKEN) {
        return createErrorResponse(400, 'link_unknown', 'token');
      }
      if (isLinkUsed) {
        return createErrorResponse(400, 'link_used', 'token');
      }
      isLinkUsed = true;
      sessionCount += 1;
      return createJsonResponse({
        token: `session-token-${sessionCount}`,
        member: buildSyncChanges(data).member,
      });
    },
  };
}

function createSyncRoutes(data: Partial<SyncChanges>): RouteTable {
  const visitById = new Map<string, VisitInputRequest>();
  const kitById = new Map<string, Kit>();
  let writeCount = 0;
  return {
    'GET /sync'() {
      const {cursor, machines, kits, ...changes} = buildSyncChanges(data);
      const visits = [...visitById.values()];
      return createJsonResponse({
        ...changes,
        cursor: cursor + writeCount,
        machines: machines.map(machine =>
          visits
            .filter(visit => visit.machineId === machine.id)
            .reduce(applyVisitToMachine, machine),
        ),
        kits: [...kits.filter(kit => !kitById.has(kit.id)), ...kitById.values()],
      });
    },
    'PUT /visits/:id'({id, body}) {
      if (visitById.has(id)) {
        return JSON.stringify(visitById.get(id)) === JSON.stringify(body)
          ? createJsonResponse({...body, id})
          : createErrorResponse(409, 'visit_conflict');
      }
      visitById.set(id, body as VisitInputRequest);
      writeCount += 1;
      return {status: 201, data: {...body, id}};
    },
    'PUT /kits/:id'({id, body}) {
      kitById.set(id, body as Kit);
      writeCount += 1;
      return createJsonResponse(body);
    },
    'POST /visits/:id/photos': ({id, body}) =>
      visitById.has(id)
        ? createJsonResponse({id: body.id, url: `/photos/${body.id}`})
        : createErrorResponse(404, 'not_found'),
  };
}

/**
 * Returns a backend that signs in, syncs the current content of `data` and stores uploads. It
 * accepts every token that has not signed out. Tests add the routes of the screen that they open.
 */
export function createFakeBackend(data: Partial<SyncChanges> = {}): FakeBackend {
  const backend = new FakeBackend();
  const routes: RouteTable = {
    ...createSignInRoutes(data),
    ...createSyncRoutes(data),
    'POST /auth/logout'({token = ''}) {
      backend.revokeToken(token);
      return {status: 204};
    },
  };
  for (const [pattern, handler] of Object.entries(routes)) {
    backend.setRoute(pattern as RoutePattern, handler);
  }
  return backend;
}
