import ICAL from 'ical.js';
import { APP_NAME } from '../config/identity';
import type { CalendarDate } from '../types/fields';
import { addToCalendarDate } from './calendarDate';

export interface AllDayEvent {
  /** Stable across exports, so that a second import updates the event. */
  id: string;
  date: CalendarDate;
  title: string;
  description: string | undefined;
  /** One alarm per element, that many days before `date`. */
  alarmLeadDays: number[];
}

/** A component in the jCal form of RFC 7265. */
type Component = [name: string, properties: unknown[], components: Component[]];

const ALARM_HOUR = 9;
const SECONDS_PER_HOUR = 3600;

/** RFC 5545 allows no control character in text but the tab and the escaped line feed. */
function buildTextProperty(name: string, text: string): unknown {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\v-\x1f\x7f]/g, '')];
}

/** The trigger is relative to the start of the day, so the alarm is at `ALARM_HOUR` in every time zone. */
function buildAlarm(title: string, leadDays: number): Component {
  const trigger = ICAL.Duration.fromSeconds((ALARM_HOUR - 24 * leadDays) * SECONDS_PER_HOUR).toString();
  return [
    'valarm',
    [
      buildTextProperty('action', 'DISPLAY'),
      buildTextProperty('description', title),
      ['trigger', {}, 'duration', trigger],
    ],
    [],
  ];
}

function buildEvent({ id, date, title, description, alarmLeadDays }: AllDayEvent, now: Date): Component {
  return [
    'vevent',
    [
      buildTextProperty('uid', id),
      ['dtstamp', {}, 'date-time', ICAL.Time.fromJSDate(now, true).toString()],
      ['dtstart', {}, 'date', date],
      ['dtend', {}, 'date', addToCalendarDate(date, { days: 1 })],
      buildTextProperty('summary', title),
      ...(description ? [buildTextProperty('description', description)] : []),
      buildTextProperty('transp', 'TRANSPARENT'),
    ],
    alarmLeadDays.map((leadDays) => buildAlarm(title, leadDays)),
  ];
}

/** Formats `events` as an iCalendar file. */
export function formatCalendar(events: AllDayEvent[], now: Date): string {
  return ICAL.stringify([
    'vcalendar',
    [buildTextProperty('version', '2.0'), buildTextProperty('prodid', `-//${APP_NAME}//${APP_NAME}//EN`)],
    events.map((event) => buildEvent(event, now)),
  ]);
}
