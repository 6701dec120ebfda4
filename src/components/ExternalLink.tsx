import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  url: string;
}

export function ExternalLink({ label, description, url }: Props): ReactElement {
  // In browsers openURL replaces the app's own page.
  const linkProps =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
      : { onPress: () => void openURL(url) };
  return (
    <Touchable role="link" {...linkProps} style={styles.link}>
      <View style={styles.text}>
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon name="open-outline" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
