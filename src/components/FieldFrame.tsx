import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { defineStyles } from '../theme/defineStyles';
import { INPUT_FONT_SIZE } from '../theme/fontScale';
import { RADII } from '../theme/metrics';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control and the hint or error below it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = defineStyles((palette) => ({
  frame: { gap: 6 },
  control: {
    minHeight: 50,
    paddingHorizontal: 14,
    backgroundColor: palette.background,
    borderWidth: 1,
    borderColor: palette.neutral.outline,
    borderRadius: RADII.input,
  },
  text: { fontSize: INPUT_FONT_SIZE, color: palette.textPrimary },
  invalid: { borderColor: palette.danger.text },
}));
