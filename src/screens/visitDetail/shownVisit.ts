import {countFilledUnits} from '../../domain/visitLines';
import type {LocalVisit} from '../../features/localEntries/entryTypes';
import {getProductName} from '../../features/visits/visitMessages';
import type {Product, Visit, VisitLine} from '../../services/generatedApi';
import {indexById} from '../../utils/records';

/** The server calculates the optional fields, so a visit on this phone does not have them. */
export type ShownLine = Pick<
  VisitLine,
  | 'slotId'
  | 'slotCode'
  | 'productName'
  | 'swappedFromProductName'
  | 'counted'
  | 'filled'
  | 'removed'
> &
  Partial<VisitLine>;

/** A visit from the server or from this phone. */
export type ShownVisit = Pick<
  Visit,
  'machineId' | 'machineName' | 'driverName' | 'kind' | 'completedAt' | 'unitsFilled'
> &
  Partial<Omit<Visit, 'lines'>> & {lines: ShownLine[]};

export function convertLocalVisit(
  visit: LocalVisit,
  driverName: string,
  productsById: Record<string, Product>,
): ShownVisit {
  const slotsById = indexById(visit.machine.slots);
  return {
    ...visit,
    machineName: visit.machine.name,
    driverName,
    unitsFilled: countFilledUnits(visit),
    lines: visit.lines.map(line => ({
      ...line,
      slotCode: slotsById[line.slotId]?.code ?? '',
      productName: getProductName(productsById, line.productId),
      swappedFromProductName: line.swappedFromProductId
        ? getProductName(productsById, line.swappedFromProductId)
        : null,
    })),
  };
}
