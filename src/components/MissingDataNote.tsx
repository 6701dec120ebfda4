import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreResult } from '../types/score';
import { AppText } from './AppText';

interface Props {
  result: ScoreResult;
}

/** Says why a score is unknown or partial. */
export function MissingDataNote({ result: { score, missingData } }: Props): ReactNode {
  const { t } = useTranslation();
  if (score === null) return <AppText variant="caption">{t('product.score.noData')}</AppText>;
  if (missingData.length === 0) return null;
  const fields = missingData.map((field) => t(`product.score.missingFields.${field}`)).join(', ');
  return (
    <AppText variant="caption" color="warning">
      {t('product.score.missing', { fields })}
    </AppText>
  );
}
