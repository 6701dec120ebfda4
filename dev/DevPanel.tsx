import { useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../src/components/AppText';
import { Icon } from '../src/components/Icon';
import { Sheet } from '../src/components/Sheet';
import { Touchable } from '../src/components/Touchable';
import { defineStyles } from '../src/theme/defineStyles';

interface Props {
  children: (closePanel: () => void) => ReactNode;
}

/** A bar below the app, so that it covers no control, and the sheet that it opens. */
export function DevPanel({ children }: Props): ReactElement {
  const styles = useStyles();
  const safeAreaInsets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.bar, { marginBottom: safeAreaInsets.bottom }]}
      >
        <Icon name="construct-outline" size={16} color="warning" />
        <AppText variant="label" color="warning">
          Dev panel
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet title="Dev panel" onClose={closePanel}>
          {children(closePanel)}
        </Sheet>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: palette.warning.tint,
  },
}));
