import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../theme/metrics';
import { PRODUCT_TYPES } from '../../types/product';
import type { FilterCriteria } from './createScanFilter';

interface Props {
  criteria: FilterCriteria;
  onChange: (criteria: FilterCriteria) => void;
}

export function ScanFilterBar({ criteria, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('history.search')}
        value={criteria.query}
        onChangeText={(query) => onChange({ ...criteria, query })}
      />
      <ChipScroller>
        {[undefined, ...PRODUCT_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={type ? t(`common.productType.${type}`) : t('common.all')}
            isSelected={type === criteria.type}
            onPress={() => onChange({ ...criteria, type })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
});
