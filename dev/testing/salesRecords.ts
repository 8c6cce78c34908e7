import {addLocalDays} from '../../src/domain/dates';
import type {DailySales, SalesSummary} from '../../src/services/generatedApi';

/** Consecutive days from `from`, on which each unit sold for 2.00. */
export function buildDailySales(from: string, unitCounts: number[]): DailySales[] {
  return unitCounts.map((unitsSold, index) => ({
    date: addLocalDays(from, index),
    revenue: (unitsSold * 2).toFixed(2),
    unitsSold,
  }));
}

/** The seven days that end at TEST_TIME, in an organization without costs, cash or waste. */
export function buildSalesSummary(fields: Partial<SalesSummary> = {}): SalesSummary {
  return {
    revenue: '100.00',
    unitsSold: 50,
    previousPeriod: {revenue: '80.00', unitsSold: 100},
    hasVisits: true,
    isRepricing: false,
    grossProfit: null,
    grossMarginPct: null,
    uncostedRevenue: '100.00',
    wasteUnits: 0,
    wasteCost: '0.00',
    cashCollected: null,
    dailyTotals: buildDailySales('2027-01-05', [5, 10, 0, 20, 3, 4, 8]),
    products: [
      {productId: 'product-1', name: 'Cola 330 ml', revenue: '70.00', unitsSold: 35, wasteUnits: 0},
      {
        productId: 'product-2',
        name: 'Salted chips',
        revenue: '30.00',
        unitsSold: 15,
        wasteUnits: 0,
      },
    ],
    machines: [
      {
        machineId: 'machine-1',
        name: 'Library lobby',
        revenue: '100.00',
        unitsSold: 50,
        cashCollected: null,
      },
    ],
    ...fields,
  };
}
