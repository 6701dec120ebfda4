import type { TFunction } from 'i18next';
import type { AlertResult, AlertStatus, AlertSubject } from '../types/allergen';

interface AlertLine {
  status: AlertStatus;
  text: string;
}

function getSubjectName(subject: AlertSubject, t: TFunction): string {
  return subject.kind === 'allergen' ? t(`alerts.allergens.${subject.allergen}`) : subject.term;
}

/** One line per status in `result`, the most severe first. */
export function listAlertLines(result: AlertResult, t: TFunction): AlertLine[] {
  const statuses = new Set([result.status, ...result.matches.map((match) => match.status)]);
  return [...statuses].map((status) => {
    const names = result.matches
      .filter((match) => match.status === status)
      .map((match) => getSubjectName(match.subject, t));
    return { status, text: t(`alerts.summary.${status}`, { names: names.join(', ') }) };
  });
}

/** The text of `AlertMark`, for a screen reader label. `undefined` when the mark displays nothing. */
export function describeAlert(result: AlertResult | undefined, t: TFunction): string | undefined {
  if (!result || result.status === 'noneListed') return undefined;
  return listAlertLines(result, t)
    .map((line) => line.text)
    .join('. ');
}
