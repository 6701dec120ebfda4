import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useTextWidth } from '../../theme/fontScale';
import type { ListMode } from './ScanRow';

interface Props {
  mode: ListMode;
  onChange: (mode: ListMode) => void;
}

const MIN_WIDTH_FOR_LABEL = 360;

const MAIN_BUTTONS = {
  browse: { icon: 'git-compare-outline', labelKey: 'history.comparison.start', nextMode: 'compare' },
  compare: { icon: 'close', labelKey: 'common.cancel', nextMode: 'browse' },
  delete: { icon: 'checkmark', labelKey: 'common.done', nextMode: 'browse' },
} as const;

/** The header buttons that enter and leave the list's modes. */
export function ModeButtons({ mode, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLabel = useTextWidth() >= MIN_WIDTH_FOR_LABEL;
  const { icon, labelKey, nextMode } = MAIN_BUTTONS[mode];
  return (
    <>
      {hasLabel ? (
        <Button isCompact variant="secondary" icon={icon} label={t(labelKey)} onPress={() => onChange(nextMode)} />
      ) : (
        <IconButton icon={icon} accessibilityLabel={t(labelKey)} onPress={() => onChange(nextMode)} />
      )}
      {mode === 'browse' && (
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t('history.deletion.start')}
          onPress={() => onChange('delete')}
        />
      )}
    </>
  );
}
