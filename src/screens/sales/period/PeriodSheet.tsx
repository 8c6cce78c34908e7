import {type ReactElement, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Column, Row} from '../../../components/Stack';
import type {LocalDate} from '../../../domain/dates';
import {
  countPeriodDays,
  getMonthToDate,
  getPreviousMonth,
  getPreviousYear,
  getRecentDays,
  getYearToDate,
  MAX_PERIOD_DAYS,
  type Period,
} from '../../../domain/periods';
import {useToday} from '../../../hooks/useToday';
import {formatCount} from '../../../utils/formatNumbers';
import {formatPeriod} from '../../../utils/formatPeriod';
import {RangeCalendar} from './RangeCalendar';

function listShortcuts(today: LocalDate): {label: string; period: Period}[] {
  return [
    {label: 'This month', period: getMonthToDate(today)},
    {label: 'Last month', period: getPreviousMonth(today)},
    {label: '90 days', period: getRecentDays(today, 90)},
    {label: 'This year', period: getYearToDate(today)},
    {label: 'Last year', period: getPreviousYear(today)},
    {label: '365 days', period: getRecentDays(today, 365)},
  ];
}

interface PeriodSheetProps {
  initialPeriod: Period | null;
  onApply: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({initialPeriod, onApply, onClose}: PeriodSheetProps): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(false);
  const isTooLong = period !== null && countPeriodDays(period) > MAX_PERIOD_DAYS;

  function selectDate(date: LocalDate): void {
    const anchor = period && isAwaitingEnd ? period.from : date;
    setPeriod(date < anchor ? {from: date, to: anchor} : {from: anchor, to: date});
    setIsAwaitingEnd(!isAwaitingEnd);
  }

  function getSubtitle(): string {
    if (!period) {
      return 'Tap the first day';
    }
    const detail = isAwaitingEnd ? 'Tap the last day' : formatCount(countPeriodDays(period), 'day');
    return `${formatPeriod(period, today)} · ${detail}`;
  }

  return (
    <Sheet
      title="Choose a period"
      subtitle={getSubtitle()}
      onClose={onClose}
      footer={
        <Column gap="sm" isFlexible>
          {isTooLong && (
            <Notice tone="danger" message={`Choose at most ${MAX_PERIOD_DAYS} days.`} />
          )}
          <Button
            label="Show sales"
            isDisabled={!period || isTooLong}
            onPress={() => period && onApply(period)}
          />
        </Column>
      }>
      <Row isWrapping>
        {listShortcuts(today).map(shortcut => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={shallowEqual(shortcut.period, period)}
            onPress={() => onApply(shortcut.period)}
          />
        ))}
      </Row>
      <RangeCalendar period={period} onDatePress={selectDate} />
    </Sheet>
  );
}
