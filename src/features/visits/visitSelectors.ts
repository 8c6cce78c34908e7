import {getLocalDate} from '../../domain/dates';
import {getRemainingKitStock} from '../../domain/kitStock';
import {getMachineStatus} from '../../domain/stock';
import type {DraftContext, VisitDraft} from '../../domain/visitDraft';
import {inheritStockLimits} from '../../domain/visitDraftFills';
import type {Kit, Machine} from '../../services/generatedApi';
import type {RootState} from '../../store';
import {selectVisitDrafts} from '../drafts/draftSelectors';
import {selectRoute} from '../kits/kitSelectors';
import {selectKit, selectKits, selectMembership} from '../snapshot/snapshotSelectors';
import {selectLocalVisits} from '../uploads/uploadSelectors';

/** The machine's unfinished visit of `kind`. The draft of a refused visit does not count. */
export function selectMachineDraft(
  state: RootState,
  machineId: string,
  kind: VisitDraft['kind'],
): VisitDraft | undefined {
  return selectVisitDrafts(state).find(
    draft => draft.machine.id === machineId && draft.kind === kind && draft.completedAt === null,
  );
}

/** The draft that was on screen when the app was killed. */
export function selectOpenDraft(state: RootState): VisitDraft | undefined {
  return selectVisitDrafts(state)
    .filter(draft => draft.openView !== null)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))[0];
}

/** Whether the kit's stop at the machine is pending or was skipped. */
function isAwaitingMachine(kit: Kit, machineId: string): boolean {
  return kit.stops.some(stop => stop.machineId === machineId && stop.outcome !== 'completed');
}

/** The started kit that supplies a visit to the machine. A kit that awaits the machine comes first. */
export function selectSupplyingKit(state: RootState, machineId: string): Kit | undefined {
  const startedKits = selectKits(state).filter(kit => kit.status === 'locked');
  return (
    startedKits.find(kit => isAwaitingMachine(kit, machineId)) ??
    // The kit of a reassigned route stays locked, but is no longer in use.
    startedKits.find(kit => selectRoute(state, kit.routeId) !== undefined)
  );
}

export function selectDraftContext(
  state: RootState,
  machine: Machine,
  kitId: string | null,
  nowMs: number,
): DraftContext {
  const organization = selectMembership(state)?.organization;
  const slotStatuses = organization
    ? getMachineStatus(machine, organization, getLocalDate(nowMs, organization.timeZone)).slots
    : [];
  const kit = kitId === null ? undefined : selectKit(state, kitId);
  const kitVisits = kit ? selectLocalVisits(state).filter(visit => visit.kitId === kit.id) : [];
  return {
    machine,
    expectedLevels: Object.fromEntries(
      slotStatuses.map(({slot, estimatedLevel}) => [slot.id, estimatedLevel]),
    ),
    kitId,
    kitStock: kit ? Object.fromEntries(getRemainingKitStock(kit, kitVisits)) : null,
    stockLimits: inheritStockLimits(kitVisits),
  };
}
