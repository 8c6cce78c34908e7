import {formatCount} from './formatNumbers';

/** "2 cases + 3", "1 case", "19 singles". Undefined for a product without a case size. */
export function formatCases(qty: number, caseSize: number | null): string | undefined {
  if (caseSize === null || qty === 0) {
    return undefined;
  }
  const caseCount = Math.floor(qty / caseSize);
  const singleCount = qty % caseSize;
  if (caseCount === 0) {
    return formatCount(singleCount, 'single');
  }
  const cases = formatCount(caseCount, 'case');
  return singleCount === 0 ? cases : `${cases} + ${singleCount}`;
}
