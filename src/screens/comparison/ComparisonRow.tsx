import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../types/product';

interface Props {
  products: readonly Product[];
  renderCell: (product: Product) => ReactNode;
}

/** One equally wide cell for each product. */
export function ComparisonRow({ products, renderCell }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {products.map((product) => (
        <View key={product.barcode} style={styles.cell}>
          {renderCell(product)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding.
  row: { flexDirection: 'row', gap: 6, marginHorizontal: -10 },
  cell: { flex: 1, alignItems: 'center', gap: 4 },
});
