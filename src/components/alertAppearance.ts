import type { Tone } from '../theme/palette';
import type { AlertStatus } from '../types/allergen';
import type { IconName } from './Icon';

/** No status is green: an allergen that is not listed can still be present. */
export const ALERT_APPEARANCE: Record<AlertStatus, { tone: Tone; icon: IconName }> = {
  contains: { tone: 'danger', icon: 'warning' },
  mayContain: { tone: 'warning', icon: 'alert-circle' },
  noneListed: { tone: 'neutral', icon: 'document-text-outline' },
  noData: { tone: 'neutral', icon: 'help-circle-outline' },
};
