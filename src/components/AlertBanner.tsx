import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAlertLines } from '../i18n/describeAlert';
import type { AlertResult } from '../types/allergen';
import { ALERT_APPEARANCE } from './alertAppearance';
import { AppText } from './AppText';
import { Banner } from './Banner';

interface Props {
  result: AlertResult | undefined;
}

export function AlertBanner({ result }: Props): ReactNode {
  const { t } = useTranslation();
  if (!result) return null;
  const noDataHint = t(result.isOtherLanguage ? 'alerts.otherLanguageHint' : 'alerts.noDataHint');
  return (
    <Banner {...ALERT_APPEARANCE[result.status]} role={result.matches.length > 0 ? 'alert' : undefined}>
      {listAlertLines(result, t).map(({ status, text }) => (
        <AppText key={status} variant="heading" color={ALERT_APPEARANCE[result.status].tone}>
          {text}
        </AppText>
      ))}
      <AppText variant="caption">{result.status === 'noData' ? noDataHint : t('alerts.checkPack')}</AppText>
    </Banner>
  );
}
