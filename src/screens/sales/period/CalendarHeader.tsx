import type {ReactElement} from 'react';
import type {CalendarProps} from 'react-native-calendars';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Stack';
import {getMonthToDate} from '../../../domain/periods';
import {useToday} from '../../../hooks/useToday';
import {formatLocalDate} from '../../../utils/formatDates';
import {abbreviateWeekday, WEEKDAY_NAMES} from '../../../utils/formatWeekdays';

type CalendarHeaderProps = Required<Pick<CalendarProps, 'month' | 'addMonth'>>;

export function CalendarHeader({month, addMonth}: CalendarHeaderProps): ReactElement {
  const today = useToday();
  const shownDate = month.toString('yyyy-MM-dd');
  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="neutral"
          onPress={() => addMonth(-1)}
        />
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong" align="center">
            {formatLocalDate(shownDate, 'monthWithYear')}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="neutral"
          isDisabled={shownDate >= getMonthToDate(today).from}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="xxs">
        {WEEKDAY_NAMES.map(name => (
          <Column key={name} isFlexible>
            <AppText variant="caption" color="textMuted" align="center">
              {abbreviateWeekday(name)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
