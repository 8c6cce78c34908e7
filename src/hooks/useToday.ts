import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {getLocalDate, type LocalDate} from '../domain/dates';
import {useDevice} from './useDevice';
import {useMembership} from './useMembership';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date in the organization's time zone. Re-renders after midnight. */
export function useToday(): LocalDate {
  const {clock} = useDevice();
  const {timeZone} = useMembership().organization;
  return useSyncExternalStore(subscribeToTime, () => getLocalDate(clock.getTime(), timeZone));
}
