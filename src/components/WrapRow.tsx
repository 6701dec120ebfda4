import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out tags, chips or buttons in a row that wraps. */
export function WrapRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
