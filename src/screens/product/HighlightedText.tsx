import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../theme/PaletteContext';
import { getRuleTone } from '../../theme/ruleTone';
import type { Highlight } from '../../types/score';

interface Props {
  text: string;
  /** Sorted ranges of `text` that do not overlap. */
  highlights: readonly Highlight[];
  onSelect: (highlight: Highlight) => void;
}

export function HighlightedText({ text, highlights, onSelect }: Props): ReactElement {
  const palette = usePalette();
  return (
    <AppText>
      {highlights.map((highlight, index) => {
        const colors = palette[getRuleTone(highlight)];
        return (
          <Fragment key={highlight.start}>
            {text.slice(highlights[index - 1]?.end ?? 0, highlight.start)}
            <Text
              role="button"
              onPress={() => onSelect(highlight)}
              style={[styles.highlight, { color: colors.text, backgroundColor: colors.tint }]}
            >
              {text.slice(highlight.start, highlight.end)}
            </Text>
          </Fragment>
        );
      })}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  highlight: { fontWeight: '600', textDecorationLine: 'underline', borderRadius: 4 },
});
