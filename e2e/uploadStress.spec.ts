import {setTimeout as waitMs} from 'node:timers/promises';

import {expect, test as baseTest} from '@playwright/test';
import axios, {type AxiosAdapter} from 'axios';
import {subMinutes} from 'date-fns';

import {Business} from '../dev/client/Business';
import {createHeadlessPhone} from '../dev/client/createHeadlessPhone';
import {getTimestampDaysAgo, listVisits} from '../dev/client/visits';
import {type ScratchServer, startScratchServer} from '../dev/scripts/scratchServer';
import {buildCompletedVisit, buildVisitLineInput} from '../dev/testing/entryRecords';
import {selectWaitingCount} from '../src/features/uploads/uploadSelectors';
import {queueVisit} from '../src/features/uploads/uploadThunks';
import type {Machine} from '../src/services/generatedApi';
import {syncNow} from '../src/sync/syncNow';
import {createRange, sumBy} from '../src/utils/numbers';

const DROPPED_RESPONSE_INTERVAL = 17;
const SERVER_KILL_INTERVAL = 250;

// A server of its own, because the other tests must not see it killed.
const test = baseTest.extend<{server: ScratchServer}>({
  server: async ({}, provide) => {
    const server = await startScratchServer('stress');
    await provide(server);
    await server.dispose();
  },
});

function createFaultyNetwork(server: ScratchServer) {
  const sendRequest = axios.getAdapter('fetch');
  const counts = {uploads: 0, droppedResponses: 0, serverKills: 0};
  const httpAdapter: AxiosAdapter = async config => {
    const response = sendRequest(config);
    if (config.method !== 'put') {
      return response;
    }
    counts.uploads += 1;
    if (counts.uploads % SERVER_KILL_INTERVAL === 0) {
      counts.serverKills += 1;
      // Each kill hits a later moment of its request.
      const restart = waitMs(counts.serverKills * 6).then(() => server.restartProcess());
      await Promise.all([restart, Promise.allSettled([response])]);
    } else if (counts.uploads % DROPPED_RESPONSE_INTERVAL === 0) {
      counts.droppedResponses += 1;
      await response;
      throw new Error('The response was dropped after the server had committed');
    }
    return response;
  };
  return {httpAdapter, counts};
}

/** 50 visits, each of which counts 7 in a slot that was filled to 10. */
function buildMachineVisits(machine: Machine) {
  const lines = machine.slots.map(({id, productId}) =>
    buildVisitLineInput({slotId: id, productId: productId ?? '', counted: 7, filled: 3}),
  );
  return createRange(50).map(index =>
    buildCompletedVisit({
      id: crypto.randomUUID(),
      machine,
      completedAt: subMinutes(new Date(), index).toISOString(),
      lines,
    }),
  );
}

test('1,000 visits are stored once each while responses are dropped and the server is killed', async ({
  server,
}) => {
  test.setTimeout(600_000);
  const business = await Business.create(server);
  const driver = await business.addMember('driver');
  const cola = await business.addProduct();
  const slots = [{productId: cola.id, level: 10, levelAt: getTimestampDaysAgo(1)}];
  const machines = await Promise.all(
    createRange(20).map(index => business.addMachine({name: `Machine ${index}`, slots})),
  );
  await business.addRoute(driver, machines);
  const {httpAdapter, counts} = createFaultyNetwork(server);
  const {store} = await createHeadlessPhone(driver, httpAdapter);
  const visits = machines.flatMap(buildMachineVisits);

  for (const visit of visits) {
    await store.dispatch(queueVisit(visit));
  }
  // Each sync ends at the next fault. Starting another at once saves waiting for the backoff.
  await expect(async () => {
    await store.dispatch(syncNow());
    expect(selectWaitingCount(store.getState())).toBe(0);
  }).toPass({intervals: [0]});

  const storedVisits = await listVisits(business.manager);
  expect(storedVisits.map(({id}) => id).sort()).toEqual(visits.map(({id}) => id).sort());
  expect(sumBy(storedVisits, visit => visit.unitsSold)).toBe(3000);
  expect(counts.serverKills).toBe(4);
  expect(counts.droppedResponses).toBeGreaterThan(50);
});
