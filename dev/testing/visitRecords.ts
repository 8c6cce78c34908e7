import type {Correction, Visit, VisitLine} from '../../src/services/generatedApi';
import {TEST_TIME} from './records';

export function buildVisitLine(fields: Partial<VisitLine> = {}): VisitLine {
  return {
    slotId: 'slot-1',
    slotCode: 'A1',
    productId: 'product-1',
    productName: 'Cola 330 ml',
    isSwap: false,
    swappedFromProductId: null,
    swappedFromProductName: null,
    capacity: 10,
    expected: 8,
    counted: 3,
    filled: 7,
    removed: 0,
    removalReason: null,
    newLevel: 10,
    countAboveExpected: false,
    unitsSold: 5,
    unitPrice: '2.00',
    revenue: '10.00',
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    orgId: 'organization-1',
    machineId: 'machine-1',
    machineName: 'Library lobby',
    driverUid: 'member-1',
    driverName: 'Diego Alvarez',
    kind: 'service',
    skipReason: null,
    note: '',
    startedAt: TEST_TIME,
    completedAt: TEST_TIME,
    localDate: '2027-01-11',
    isVoided: false,
    unitsSold: 5,
    unitsFilled: 7,
    wasteUnits: 0,
    revenue: '10.00',
    cashCollected: null,
    photos: [],
    lines: [buildVisitLine()],
    corrections: [],
    ...fields,
  };
}

export function buildCorrection(fields: Partial<Correction> = {}): Correction {
  return {
    id: 'correction-1',
    kind: 'void',
    correctedByName: 'Maya Chen',
    createdAt: '2027-01-11T20:05:00Z',
    slotId: null,
    slotCode: null,
    originalCounted: null,
    originalFilled: null,
    originalRemoved: null,
    counted: null,
    filled: null,
    removed: null,
    productName: null,
    originalPrice: null,
    price: null,
    originalCashCollected: null,
    cashCollected: null,
    isPending: false,
    ...fields,
  };
}
