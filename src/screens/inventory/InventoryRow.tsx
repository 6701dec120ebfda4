import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AlertMark } from '../../components/AlertMark';
import { AppText } from '../../components/AppText';
import { ProductRowLayout } from '../../components/ProductRowLayout';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { WrapRow } from '../../components/WrapRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import { getFormatters } from '../../i18n/formatters';
import { describePack, describeQuantity } from '../../i18n/inventoryText';
import { getFlaggingProfile } from '../../scoring/checkInventory';
import { checkItemAlerts } from '../../scoring/checkItemAlerts';
import { computeScore } from '../../scoring/computeScore';
import { selectGroup } from '../../store/inventory/inventorySelectors';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import type { CalendarDate } from '../../types/fields';
import type { Settings } from '../../types/settings';
import { getWarrantyEndDate } from '../../utils/inventoryFilters';
import { getItemName } from '../../utils/inventoryGroups';
import { CountdownTag } from './CountdownTag';
import type { QuantityStepHandler } from './useQuantityStep';

interface Props {
  groupKey: string;
  today: CalendarDate;
  /** The household's allergens and the one that the list is filtered by. */
  allergens: Settings['allergens'];
  onOpen: (itemId: string) => void;
  onStep: QuantityStepHandler;
}

export const InventoryRow = memo(function InventoryRow({
  groupKey,
  today,
  allergens,
  onOpen,
  onStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const group = useAppSelector((state) => selectGroup(state, groupKey));
  const profile = useAppSelector((state) => state.settings.profile);
  const avoidedTerms = useAppSelector((state) => state.settings.avoidedTerms);
  const product = useProduct(group?.barcode);
  if (!group) return null;

  const name = getItemName(group, product, language);
  const score = group.barcode === undefined ? undefined : computeScore(product, profile);
  const flaggingProfile = score && getFlaggingProfile(score);
  const warrantyEndDate = getWarrantyEndDate(group, today);
  const { formatDate } = getFormatters(language);
  const stockedItems = group.items.filter((item) => item.quantity > 0);
  const dates =
    stockedItems.length > 1
      ? stockedItems.map((item) => describePack(item, language, t)).join('\n')
      : group.expiryDate && formatDate(group.expiryDate);
  const isWarrantyListed =
    stockedItems.length > 1 && stockedItems.some((item) => item.warrantyEndDate === warrantyEndDate);
  const openItem = (): void => onOpen(group.items[0].id);

  return (
    // The whole card opens the item. Only its summary is exposed as the button, since controls cannot be nested.
    <Pressable accessible={false} tabIndex={-1} testID="inventory-row" onPress={openItem} style={styles.card}>
      <Touchable onPress={openItem} style={styles.summary}>
        <ProductRowLayout product={product} name={name} score={score}>
          {dates !== undefined && (
            <AppText variant="caption" color="secondary">
              {dates}
            </AppText>
          )}
          {warrantyEndDate && !isWarrantyListed && (
            <AppText variant="caption" color="secondary">
              {t('inventory.warrantyUntil', { date: formatDate(warrantyEndDate) })}
            </AppText>
          )}
        </ProductRowLayout>
        <AlertMark result={checkItemAlerts(group, product, { allergens, avoidedTerms }, language)} />
        {flaggingProfile && (
          <WrapRow>
            <Tag tone="warning" icon="alert-circle-outline" label={t(`inventory.profileCaution.${flaggingProfile}`)} />
          </WrapRow>
        )}
      </Touchable>
      <View style={styles.footer}>
        <WrapRow style={styles.tags}>
          {group.expiryDate && <CountdownTag kind="expiry" date={group.expiryDate} today={today} />}
          {warrantyEndDate && <CountdownTag kind="warranty" date={warrantyEndDate} today={today} />}
          {group.isLow && <Tag tone="warning" icon="trending-down" label={t('inventory.lowStock')} />}
          {!group.isLow && group.total === 0 && <Tag icon="cart-outline" label={t('inventory.finished')} />}
          {!group.expiryDate && !warrantyEndDate && !group.isLow && group.total > 0 && (
            <AppText variant="caption" color="secondary">
              {t('inventory.noExpiryDate')}
            </AppText>
          )}
        </WrapRow>
        <QuantityStepper
          text={describeQuantity(group.total, group.unit, t)}
          decreaseLabel={t('inventory.decrease', { name })}
          increaseLabel={t('inventory.increase', { name })}
          onStep={(delta) => onStep(groupKey, delta)}
        />
      </View>
    </Pressable>
  );
});

const useStyles = defineStyles((palette) => ({
  card: {
    gap: 8,
    marginBottom: SPACING.rowGap,
    padding: 12,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.row,
  },
  summary: { gap: 8 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end', gap: 8 },
  tags: { flexGrow: 1, flexBasis: 140, alignSelf: 'center' },
}));
