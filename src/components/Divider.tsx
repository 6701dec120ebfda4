import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';

export function Divider(): ReactElement {
  return <View aria-hidden style={useStyles().line} />;
}

const useStyles = defineStyles((palette) => ({
  line: { height: 1, backgroundColor: palette.border },
}));
