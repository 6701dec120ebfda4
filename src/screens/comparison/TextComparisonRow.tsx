import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, type TextColor } from '../../components/AppText';
import { useLanguage } from '../../hooks/useLanguage';
import { defineStyles } from '../../theme/defineStyles';
import type { TextVariant } from '../../theme/typography';
import type { Product } from '../../types/product';
import { getProductName } from '../../utils/productFields';
import { ComparisonRow } from './ComparisonRow';

export interface CellLine {
  text: string;
  color?: TextColor;
  variant?: TextVariant;
}

interface Props {
  label: string;
  products: readonly Product[];
  listLines: (product: Product) => CellLine[];
}

/** A label across the full width above one cell of text for each product. Each cell is spoken with its product's name. */
export function TextComparisonRow({ label, products, listLines }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  function renderCell(product: Product): ReactElement {
    const lines = listLines(product);
    const name = getProductName(product, language) ?? t('common.unnamedProduct');
    const spokenText = `${name}, ${label}: ${lines.map((line) => line.text).join(', ')}`;
    return (
      <View accessible role="group" aria-label={spokenText} style={styles.lines}>
        {lines.map(({ text, color, variant = 'label' }) => (
          <AppText key={text} variant={variant} color={color} style={styles.line}>
            {text}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.labelRow}>
        <View style={styles.rule} />
        <AppText variant="caption" color="secondary" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.rule} />
      </View>
      <ComparisonRow products={products} renderCell={renderCell} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  section: { gap: 6, marginBottom: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rule: { flex: 1, height: 1, backgroundColor: palette.border },
  label: { flexShrink: 1, textAlign: 'center' },
  lines: { alignSelf: 'stretch', gap: 6 },
  line: { textAlign: 'center' },
}));
