import {type ReactElement, useState} from 'react';

import {IconButton} from '../../components/IconButton';
import {ManagerHeaderActions} from '../../components/ManagerHeaderActions';
import {Screen} from '../../components/Screen';
import type {LocalDate} from '../../domain/dates';
import {getDefaultRouteDay, type RouteDay} from '../../domain/routeDays';
import {selectRouteDays} from '../../features/kits/kitSelectors';
import {useMembership} from '../../hooks/useMembership';
import {useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {formatLocalDate} from '../../utils/formatDates';
import {AddStopSheet} from './components/AddStopSheet';
import {FinishedRoute} from './components/FinishedRoute';
import {NoRouteToday} from './components/NoRouteToday';
import {RouteBanner} from './components/RouteBanner';
import {RouteChoiceSheet} from './components/RouteChoiceSheet';
import {ServiceList} from './components/ServiceList';
import {StartedRoute} from './components/StartedRoute';
import {StartedRouteProgress} from './components/StartedRouteProgress';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const {isManager} = useMembership();
  const days = useAppSelector(state => selectRouteDays(state, today));
  const [choice, setChoice] = useState<{routeId: string; date: LocalDate} | null>(null);
  const [openSheet, setOpenSheet] = useState<'routeChoice' | 'addStop' | null>(null);

  const chosenRouteId = choice?.date === today ? choice.routeId : null;
  const day = days.find(({route}) => route.id === chosenRouteId) ?? getDefaultRouteDay(days);
  const lockedKit = day?.phase === 'started' ? day.openKit : undefined;
  const hasOtherRoutes = days.some(other => other !== day);
  const openRouteChoice = hasOtherRoutes ? () => setOpenSheet('routeChoice') : undefined;

  function chooseRoute(routeId: string): void {
    setChoice({routeId, date: today});
    setOpenSheet(null);
  }

  function renderHeaderContent(shownDay: RouteDay): ReactElement {
    return lockedKit ? (
      <StartedRouteProgress routeName={shownDay.route.name} kit={lockedKit} />
    ) : (
      <RouteBanner day={shownDay} today={today} onPress={openRouteChoice} />
    );
  }

  function renderBody(shownDay: RouteDay): ReactElement {
    if (lockedKit) {
      return <StartedRoute kit={lockedKit} today={today} onSwitchRoute={openRouteChoice} />;
    }
    if (shownDay.phase === 'finished') {
      return <FinishedRoute day={shownDay} today={today} />;
    }
    return <ServiceList day={shownDay} today={today} onAddStop={() => setOpenSheet('addStop')} />;
  }

  return (
    <Screen
      title="Today"
      subtitle={formatLocalDate(today, isManager ? 'dayWithWeekday' : 'longDay')}
      actions={
        <>
          {day && (
            <IconButton
              icon="add"
              label="Add a stop"
              variant="header"
              onPress={() => setOpenSheet('addStop')}
            />
          )}
          <ManagerHeaderActions />
        </>
      }
      headerContent={day && renderHeaderContent(day)}>
      {day ? renderBody(day) : <NoRouteToday days={days} onSelect={chooseRoute} />}
      {day && openSheet === 'addStop' && (
        <AddStopSheet day={day} today={today} onClose={() => setOpenSheet(null)} />
      )}
      {day && openSheet === 'routeChoice' && (
        <RouteChoiceSheet
          days={days}
          selectedRouteId={day.route.id}
          onSelect={chooseRoute}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
