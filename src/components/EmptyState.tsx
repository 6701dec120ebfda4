import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone = 'success', title, message, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={68} />
      <AppText variant="title" headingLevel={2} style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 28,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: 8 },
});
