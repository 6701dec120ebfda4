import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { describeCountdown } from '../../i18n/inventoryText';
import type { Tone } from '../../theme/palette';
import type { CalendarDate } from '../../types/fields';
import { countDaysUntil } from '../../utils/calendarDate';
import { SOON_DAY_COUNTS, type CountdownKind } from '../../utils/countdown';

interface Props {
  kind: CountdownKind;
  date: CalendarDate;
  today: CalendarDate;
}

const ICONS: Record<CountdownKind, IconName> = { expiry: 'time-outline', warranty: 'shield-outline' };

function getTone({ kind, date, today }: Props): Tone {
  if (date < today) return 'danger';
  return countDaysUntil(date, today) <= SOON_DAY_COUNTS[kind] ? 'warning' : 'neutral';
}

export const CountdownTag = memo(function CountdownTag(props: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, date, today } = props;
  return <Tag label={describeCountdown(kind, date, today, t)} icon={ICONS[kind]} tone={getTone(props)} />;
});
