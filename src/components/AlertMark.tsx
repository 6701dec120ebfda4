import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAlertLines } from '../i18n/describeAlert';
import type { AlertResult } from '../types/allergen';
import { ALERT_APPEARANCE } from './alertAppearance';
import { Tag } from './Tag';
import { WrapRow } from './WrapRow';

interface Props {
  result: AlertResult | undefined;
}

/** Marks a row whose product matches an alert or could not be checked. */
export function AlertMark({ result }: Props): ReactNode {
  const { t } = useTranslation();
  if (!result || result.status === 'noneListed') return null;
  return (
    <WrapRow>
      {listAlertLines(result, t).map(({ status, text }) => (
        <Tag key={status} label={text} {...ALERT_APPEARANCE[status]} />
      ))}
    </WrapRow>
  );
}
