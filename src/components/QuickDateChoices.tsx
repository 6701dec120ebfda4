import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../types/fields';
import { addToCalendarDate } from '../utils/calendarDate';
import { Chip } from './Chip';
import { WrapRow } from './WrapRow';

const DURATIONS = {
  expiry: [
    { unit: 'days', count: 3 },
    { unit: 'weeks', count: 1 },
    { unit: 'months', count: 1 },
  ],
  warranty: [
    { unit: 'years', count: 1 },
    { unit: 'years', count: 2 },
    { unit: 'years', count: 3 },
  ],
} as const;

interface Props {
  kind: keyof typeof DURATIONS;
  today: CalendarDate;
  value: CalendarDate | undefined;
  onChange: (value: CalendarDate) => void;
  /** Further chips in the same row. */
  children?: ReactNode;
}

/** Chips that choose a date relative to `today`. */
export function QuickDateChoices({ kind, today, value, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <WrapRow role="group" aria-label={t(`inventory.date.quickChoices.${kind}`)}>
      {DURATIONS[kind].map(({ unit, count }) => {
        const date = addToCalendarDate(today, { [unit]: count });
        return (
          <Chip
            key={date}
            label={t(`inventory.duration.${unit}`, { count })}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        );
      })}
      {children}
    </WrapRow>
  );
}
