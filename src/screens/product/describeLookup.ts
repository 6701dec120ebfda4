import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import type { LookupProgress } from '../../store/lookup/lookupsSlice';
import type { Tone } from '../../theme/palette';
import type { Product } from '../../types/product';

type LookupNoticeKind = LookupProgress['phase'] | 'notFound' | 'rejected';

export interface LookupNotice {
  kind: LookupNoticeKind;
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

const ICONS: Record<LookupNoticeKind, IconName> = {
  loading: 'sync-outline',
  queued: 'hourglass-outline',
  failed: 'cloud-offline-outline',
  notFound: 'search-outline',
  rejected: 'storefront-outline',
};

function getNoticeKind(product: Product | undefined, progress: LookupProgress | undefined): LookupNoticeKind {
  if (!product) return 'loading';
  if (product.isFetchedDataRejected) return 'rejected';
  if (product.status === 'notFound') return 'notFound';
  return progress?.phase ?? 'loading';
}

/** Explains why `product` has no fetched data; `undefined` when it has. */
export function describeLookup(
  product: Product | undefined,
  progress: LookupProgress | undefined,
  t: TFunction,
): LookupNotice | undefined {
  if (product?.status === 'found') return undefined;
  const kind = getNoticeKind(product, progress);
  const cause = progress?.phase === 'failed' ? progress.cause : 'network';
  return {
    kind,
    tone: kind === 'failed' ? 'warning' : 'neutral',
    icon: ICONS[kind],
    title: t(`product.lookup.${kind}.title`),
    message: kind === 'failed' ? t(`product.lookup.failed.${cause}`) : t(`product.lookup.${kind}.message`),
  };
}
