import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useAppStore';
import type { InventoryCheckResult } from '../../scoring/checkInventory';
import { SPACING } from '../../theme/metrics';
import type { Allergen } from '../../types/allergen';

interface Props {
  /** `undefined` for the caution check. */
  allergen: Allergen | undefined;
  result: InventoryCheckResult;
}

function getTitle({ allergen, result }: Props, t: TFunction): string {
  const count = result.flagged.length;
  if (count === 0 && result.unflagged.length === 0) return t('inventory.check.nothingChecked');
  if (!allergen)
    return count > 0 ? t('inventory.check.cautionMatches', { count }) : t('inventory.check.noCautionMatch');
  const name = t(`alerts.allergens.${allergen}`);
  return count > 0
    ? t('inventory.check.allergenMatches', { allergen: name, count })
    : t('inventory.check.noAllergenMatch', { allergen: name });
}

/** The answer to "what at home contains…" or "needs caution", with the number of items it does not cover. */
export function CheckSummary(props: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useAppSelector((state) => state.settings.profile);
  const { flagged, unchecked } = props.result;
  return (
    <View style={styles.summary}>
      <Banner
        role="status"
        tone={flagged.length > 0 ? 'warning' : 'neutral'}
        icon={flagged.length > 0 ? 'alert-circle' : 'information-circle-outline'}
        title={getTitle(props, t)}
        message={props.allergen ? undefined : t(`inventory.check.cautionScope.${profile}`)}
      >
        {unchecked.length > 0 && (
          <AppText variant="caption">{t('inventory.check.unchecked', { count: unchecked.length })}</AppText>
        )}
        <AppText variant="caption">{t('alerts.checkPack')}</AppText>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.rowGap },
});
