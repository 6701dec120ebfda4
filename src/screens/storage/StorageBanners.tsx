import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { damageNoticeDismissed, type DamageKind } from '../../store/persistence/storageSlice';
import { flushWrites } from '../../store/persistence/storageThunks';
import { SPACING } from '../../theme/metrics';

interface Props {
  hasWriteFailed: boolean;
  damageNotice: DamageKind | undefined;
}

export function StorageBanners({ hasWriteFailed, damageNotice }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const safeAreaInsets = useSafeAreaInsets();
  useAnnouncement(hasWriteFailed ? t('storage.writeFailure.title') : undefined);
  useAnnouncement(damageNotice && t(`storage.damage.${damageNotice}.title`));
  return (
    <ScrollView style={[styles.container, { marginTop: safeAreaInsets.top }]} contentContainerStyle={styles.content}>
      {hasWriteFailed && (
        <Banner
          role="alert"
          tone="danger"
          icon="alert-circle-outline"
          title={t('storage.writeFailure.title')}
          message={t('storage.writeFailure.message')}
        >
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => dispatch(flushWrites())}
            style={styles.action}
          />
        </Banner>
      )}
      {damageNotice && (
        <Banner
          role="alert"
          tone="warning"
          icon="warning-outline"
          title={t(`storage.damage.${damageNotice}.title`)}
          message={t(`storage.damage.${damageNotice}.message`)}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('storage.damage.dismiss')}
            onPress={() => dispatch(damageNoticeDismissed())}
            style={styles.action}
          />
        </Banner>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, maxHeight: '40%' },
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.rowGap, gap: SPACING.rowGap },
  action: { alignSelf: 'flex-start', marginTop: 4 },
});
