import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../hooks/useLanguage';
import { defineStyles } from '../../theme/defineStyles';
import { useTextWidth } from '../../theme/fontScale';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteContext';
import type { TextVariant } from '../../theme/typography';
import type { Product } from '../../types/product';
import { getProductName } from '../../utils/productFields';
import { ComparisonRow } from './ComparisonRow';

export interface CellLine {
  text: string;
  color?: Tone;
  variant?: TextVariant;
  /** Draws the line on the tint of `color`, which separates lines that wrap. */
  isTinted?: boolean;
}

interface Props {
  label: string;
  products: readonly Product[];
  listLines: (product: Product) => CellLine[];
}

/** The window width that one column needs at the default text size. Narrower cells are stacked instead. */
const MIN_COLUMN_WIDTH = 90;

/** A label across the full width above one cell of text for each product. Each cell is spoken with its product's name. */
export function TextComparisonRow({ label, products, listLines }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const language = useLanguage();
  const isStacked = useTextWidth() < MIN_COLUMN_WIDTH * products.length;

  function renderCell(product: Product): ReactElement {
    const lines = listLines(product);
    const name = getProductName(product, language) ?? t('common.unnamedProduct');
    const spokenText = `${name}, ${label}: ${lines.map((line) => line.text).join(', ')}`;
    return (
      <View key={product.barcode} accessible role="group" aria-label={spokenText} style={styles.lines}>
        {isStacked && (
          <AppText variant="caption" color="primary" numberOfLines={2} style={styles.line}>
            {name}
          </AppText>
        )}
        {lines.map(({ text, color, variant = 'label', isTinted }) => (
          <AppText
            key={text}
            variant={variant}
            color={color}
            style={[styles.line, isTinted && color && [styles.tinted, { backgroundColor: palette[color].tint }]]}
          >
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
      {isStacked ? products.map(renderCell) : <ComparisonRow products={products} renderCell={renderCell} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  section: { gap: 6, marginBottom: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rule: { flex: 1, height: 1, backgroundColor: palette.border },
  label: { flexShrink: 1, textAlign: 'center' },
  lines: { alignSelf: 'stretch', gap: 4 },
  line: { textAlign: 'center' },
  tinted: { overflow: 'hidden', paddingHorizontal: 2, paddingVertical: 4, borderRadius: 8 },
}));
