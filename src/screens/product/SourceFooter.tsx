import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ATTRIBUTION_LINKS } from '../../config/attributionLinks';
import { useToday } from '../../hooks/useToday';
import type { Product } from '../../types/product';

interface Props {
  product: Product;
}

export function SourceFooter({ product: { source, fetchedAt } }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const database = ATTRIBUTION_LINKS.find((link) => link.id === source)?.name;
  const dayCount = fetchedAt ? differenceInCalendarDays(parseISO(today), parseISO(fetchedAt)) : undefined;
  return (
    <View style={styles.footer}>
      {dayCount !== undefined && (
        <AppText variant="metadata" color="secondary" style={styles.line}>
          {dayCount > 0 ? t('product.source.age', { count: dayCount }) : t('product.source.today')}
        </AppText>
      )}
      {database !== undefined && (
        <AppText variant="caption" color="secondary" style={styles.line}>
          {t('product.source.credit', { database })}
        </AppText>
      )}
      <AppText variant="caption" color="secondary" style={styles.line}>
        {t('product.source.regionNote')}
      </AppText>
      <AppText variant="label" color="secondary" style={styles.line}>
        {t('product.disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, marginTop: 'auto', paddingTop: 4 },
  line: { textAlign: 'center' },
});
