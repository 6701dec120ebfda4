import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../types/appServices';
import type { CalendarDate } from '../types/fields';
import { toCalendarDate } from '../utils/calendarDate';

function subscribeToDateChanges(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshDate(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
    listener();
  }

  refreshDate();
  // Timers are suspended in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', refreshDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** The local date, updated at midnight and when the app enters the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
