import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useLanguage } from '../../hooks/useLanguage';
import { getFormatters } from '../../i18n/formatters';
import type { UserData } from '../../types/userData';

const ROW_KEYS = ['scans', 'products', 'inventory', 'shoppingLines', 'alerts'] as const;

type RecordCounts = Record<(typeof ROW_KEYS)[number], number>;

interface Props {
  backupCounts: RecordCounts;
  deviceCounts: RecordCounts;
}

export function countRecords({ scans, products, inventory, shoppingLines, settings }: UserData): RecordCounts {
  return {
    scans: scans.length,
    products: Object.keys(products).length,
    inventory: inventory.length,
    shoppingLines: shoppingLines.length,
    alerts: settings.allergens.length + settings.avoidedTerms.length,
  };
}

export function CountTable({ backupCounts, deviceCounts }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = getFormatters(useLanguage());
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {(['inBackup', 'onDevice'] as const).map((column) => (
          <AppText key={column} variant="caption" color="secondary" style={styles.count}>
            {t(`backup.restore.${column}`)}
          </AppText>
        ))}
      </View>
      {ROW_KEYS.map((key) => {
        const name = t(`backup.restore.counts.${key}`);
        const backupCount = formatNumber(backupCounts[key]);
        const deviceCount = formatNumber(deviceCounts[key]);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={t('backup.restore.countsLabel', { name, backupCount, deviceCount })}
            style={styles.row}
          >
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="heading" style={styles.count}>
              {backupCount}
            </AppText>
            <AppText color="secondary" style={styles.count}>
              {deviceCount}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 2 },
  count: { flex: 1, textAlign: 'right' },
});
