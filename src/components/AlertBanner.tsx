import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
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
  const language = useLanguage();
  if (!result) return null;
  if (result.searchedLanguages?.includes(language) === false) {
    return (
      <Banner {...ALERT_APPEARANCE.noData} title={t('alerts.summary.noData')} message={t('alerts.otherLanguageHint')} />
    );
  }
  return (
    <Banner {...ALERT_APPEARANCE[result.status]} role={result.matches.length > 0 ? 'alert' : undefined}>
      {listAlertLines(result, t).map(({ status, text }) => (
        <AppText key={status} variant="heading" color={ALERT_APPEARANCE[result.status].tone}>
          {text}
        </AppText>
      ))}
      <AppText variant="caption">{t(result.status === 'noData' ? 'alerts.noDataHint' : 'alerts.checkPack')}</AppText>
    </Banner>
  );
}
