import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoringText } from '../i18n/scoringText';
import { AppText } from './AppText';
import { ExternalLink } from './ExternalLink';

interface Props {
  source: ScoringText['source'];
}

export function SourceNote({ source: { title, url } }: Props): ReactElement {
  const { t } = useTranslation();
  if (url !== undefined)
    return <ExternalLink label={t('product.explanation.sourceLink')} description={title} url={url} />;
  return (
    <AppText variant="caption" color="secondary">
      {t('product.explanation.source', { source: title })}
    </AppText>
  );
}
