import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertMark } from '../../components/AlertMark';
import { AppText } from '../../components/AppText';
import { ProductImage } from '../../components/ProductImage';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { SPACING } from '../../theme/metrics';
import { getProductType } from '../../utils/productFields';
import type { BatchProduct } from './useBatchProduct';

interface Props {
  batchProduct: BatchProduct;
  outcomeText: string;
  isNotAtHome: boolean;
}

/** The name, the score and the marks of a scanned product. */
export function BatchProductHeader({ batchProduct, outcomeText, isNotAtHome }: Props): ReactElement {
  const { product, name, score, alerts, lookupText, profileText } = batchProduct;
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <ProductImage url={product?.thumbnailUrl} type={product ? getProductType(product) : 'food'} size={44} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant={isNotAtHome ? 'label' : 'caption'} color={isNotAtHome ? 'warning' : 'secondary'}>
            {outcomeText}
          </AppText>
        </View>
        <ScoreBadge summary={score} />
      </View>
      <AlertMark result={alerts} />
      {(lookupText ?? profileText) !== undefined && (
        <WrapRow>
          {lookupText !== undefined && (
            <Tag icon={product?.status === 'notFound' ? 'help-circle-outline' : 'time-outline'} label={lookupText} />
          )}
          {profileText !== undefined && <Tag tone="warning" icon="alert-circle-outline" label={profileText} />}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.rowGap },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2 },
});
