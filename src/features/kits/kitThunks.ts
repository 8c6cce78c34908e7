import {v4 as createUuid} from 'uuid';

import type {LocalDate} from '../../domain/dates';
import type {LineEdit} from '../../domain/kitLines';
import {addMachine, excludeMachines, type KitContents, planKit} from '../../domain/kitPlan';
import {appendStop} from '../../domain/kitStops';
import type {RouteDay} from '../../domain/routeDays';
import type {Kit} from '../../services/generatedApi';
import type {AppThunk, RootState} from '../../store';
import {selectKit, selectMembership} from '../snapshot/snapshotSelectors';
import {saveKit} from '../uploads/uploadThunks';
import {selectRouteDays, selectRouteMachines} from './kitSelectors';

interface DraftTarget {
  routeId: string;
  today: LocalDate;
  /** Defaults to the route's draft of today, which is created if there is none. */
  kitId?: string;
}

type DraftEdit = (contents: KitContents) => KitContents;

function applyToEachLine(edit: LineEdit): DraftEdit {
  return contents => ({...contents, lines: contents.lines.map(edit)});
}

function findRouteDay(state: RootState, {routeId, today}: DraftTarget): RouteDay | undefined {
  return selectRouteDays(state, today).find(day => day.route.id === routeId);
}

/** Returns a kit that has already started unchanged, so a repeated tap is harmless. */
function getEditedKit(state: RootState, target: DraftTarget, edit?: DraftEdit): Kit {
  const {routeId, today, kitId} = target;
  const kit = kitId ? selectKit(state, kitId) : findRouteDay(state, target)?.openKit;
  if (kit && kit.status !== 'draft') {
    return kit;
  }
  const machines = selectRouteMachines(state, routeId, today);
  const {contents} = planKit(machines, kit);
  return {
    id: kit?.id ?? createUuid(),
    routeId,
    driverUid: selectMembership(state)?.member.uid ?? null,
    date: today,
    status: 'draft',
    revision: (kit?.revision ?? 0) + 1,
    ...(edit ? planKit(machines, edit(contents)).contents : contents),
  };
}

/** Saves the draft, up to date with its route and with `edit` applied. */
export function saveDraftKit(target: DraftTarget, edit?: DraftEdit): AppThunk<Kit> {
  return (dispatch, getState) => {
    const kit = getEditedKit(getState(), target, edit);
    dispatch(saveKit(kit));
    return kit;
  };
}

export function editKitLines(target: DraftTarget, edit: LineEdit): AppThunk<Kit> {
  return saveDraftKit(target, applyToEachLine(edit));
}

export function lockKit(target: DraftTarget, lastEdit: LineEdit): AppThunk<Kit> {
  return (dispatch, getState) => {
    const kit = getEditedKit(getState(), target, applyToEachLine(lastEdit));
    const lockedKit: Kit = kit.status === 'draft' ? {...kit, status: 'locked'} : kit;
    dispatch(saveKit(lockedKit));
    return lockedKit;
  };
}

/** Adds the machine to the kit on the road, or else to today's draft. */
export function addStop(target: DraftTarget, machineId: string): AppThunk {
  return (dispatch, getState) => {
    const day = findRouteDay(getState(), target);
    if (day?.openKit?.status === 'locked') {
      dispatch(saveKit(appendStop(day.openKit, machineId)));
      return;
    }
    dispatch(
      saveDraftKit(target, contents => {
        // After a finished route, the stops that were skipped or left out stay deselected.
        const excludedStops = day?.phase === 'finished' ? contents.stops : [];
        const excludedIds = excludedStops.map(stop => stop.machineId);
        return addMachine(excludeMachines(contents, excludedIds), machineId);
      }),
    );
  };
}
