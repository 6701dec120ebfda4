import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Allergen, AllergenReport } from '../types/allergen';
import { ALERT_APPEARANCE } from './alertAppearance';
import { AppText } from './AppText';
import { Tag } from './Tag';
import { WrapRow } from './WrapRow';

interface Props {
  report: AllergenReport;
  selectedAllergens: readonly Allergen[];
}

export function AllergenTags({ report, selectedAllergens }: Props): ReactElement {
  const { t } = useTranslation();
  const statuses = (['contains', 'mayContain'] as const).filter((status) => report[status].length > 0);

  if (statuses.length === 0) {
    const status = report.hasData ? 'noneListed' : 'noData';
    return (
      <WrapRow>
        <Tag label={t(`alerts.status.${status}`)} {...ALERT_APPEARANCE[status]} />
      </WrapRow>
    );
  }

  return (
    <View style={styles.groups}>
      {statuses.map((status) => (
        <View key={status} style={styles.group}>
          <AppText variant="label" color="secondary">
            {t(`alerts.status.${status}`)}
          </AppText>
          <WrapRow>
            {report[status].map((allergen) => (
              <Tag
                key={allergen}
                label={t(`alerts.allergens.${allergen}`)}
                tone={ALERT_APPEARANCE[status].tone}
                icon={selectedAllergens.includes(allergen) ? ALERT_APPEARANCE[status].icon : undefined}
              />
            ))}
          </WrapRow>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: 10 },
  group: { gap: 6 },
});
