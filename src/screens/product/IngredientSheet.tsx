import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { SourceNote } from '../../components/SourceNote';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { useLanguage } from '../../hooks/useLanguage';
import { getAdditiveText } from '../../i18n/additiveText';
import { formatPoints } from '../../i18n/formatPoints';
import { getScoringText } from '../../i18n/scoringText';
import { getRuleTone } from '../../theme/ruleTone';
import type { Highlight } from '../../types/score';

export type ScoredIngredient = Pick<Highlight, 'rule' | 'points'>;

interface Props {
  ingredient: ScoredIngredient;
  onClose: () => void;
}

export function IngredientSheet({ ingredient, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rule, points } = ingredient;
  const { label, reason, source } = getScoringText(rule, language);
  const additive = rule.kind === 'additive' ? getAdditiveText(rule.key, rule.productType, language) : undefined;
  const hasRule = !additive || additive.reason !== undefined;
  const pointsLabel =
    points === 0
      ? t('product.ingredients.noPoints')
      : t('product.ingredients.points', { count: Math.abs(points), points: formatPoints(points) });
  return (
    <Sheet title={label} onClose={onClose}>
      <WrapRow>
        <Tag tone={getRuleTone(ingredient)} label={pointsLabel} />
        {rule.profile && <Tag tone="primary" label={t(`product.profileTag.${rule.profile}`)} />}
      </WrapRow>
      {additive?.function !== undefined && (
        <Paragraph title={t('product.ingredients.function')} text={additive.function} />
      )}
      <Paragraph title={t('product.ingredients.reason')} text={hasRule ? reason : t('product.ingredients.noRule')} />
      <SourceNote source={source} />
    </Sheet>
  );
}

function Paragraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View>
      <AppText variant="label" color="secondary" headingLevel={2}>
        {title}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}
