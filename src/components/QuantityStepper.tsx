import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  /** The quantity with its unit. */
  text: string;
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (delta: 1 | -1) => void;
}

export function QuantityStepper({ text, decreaseLabel, increaseLabel, onStep }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" variant="plain" accessibilityLabel={decreaseLabel} onPress={() => onStep(-1)} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
      <IconButton icon="add" variant="plain" accessibilityLabel={increaseLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    backgroundColor: palette.background,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
  },
  text: { flexShrink: 1, minWidth: 54, textAlign: 'center' },
}));
