import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type CalendarProps} from 'react-native-calendars';

import {addLocalDays, type LocalDate} from '../../../domain/dates';
import {countPeriodDays, type Period} from '../../../domain/periods';
import {useToday} from '../../../hooks/useToday';
import {createRange} from '../../../utils/numbers';
import {CalendarDay} from './CalendarDay';
import {CalendarHeader} from './CalendarHeader';

const MONDAY = 1;
// The library reads its theme only once, so the colours are in CalendarDay and CalendarHeader.
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 1};

function buildMarkedDates(period: Period): CalendarProps['markedDates'] {
  const dates = createRange(countPeriodDays(period)).map(index => addLocalDays(period.from, index));
  return Object.fromEntries(
    dates.map(date => [date, {startingDay: date === period.from, endingDay: date === period.to}]),
  );
}

interface RangeCalendarProps {
  period: Period | null;
  onDatePress: (date: LocalDate) => void;
}

/** A month calendar that highlights `period`. Days after today are disabled. */
export function RangeCalendar({period, onDatePress}: RangeCalendarProps): ReactElement {
  const today = useToday();
  const markedDates = useMemo(() => (period ? buildMarkedDates(period) : {}), [period]);
  return (
    <Calendar
      current={period?.to ?? today}
      maxDate={today}
      firstDay={MONDAY}
      showSixWeeks
      disableMonthChange
      markedDates={markedDates}
      onDayPress={({dateString}) => onDatePress(dateString)}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
});
