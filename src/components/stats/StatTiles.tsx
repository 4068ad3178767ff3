import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ColorName } from '@/theme/colors';
import { useFontScale } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';

/** The mean width of a character of an amount in the `title` text style. */
const CHARACTER_WIDTH = 15.5;
/** Keeps room for the longest word of a title. */
const MIN_CHARACTER_COUNT = 6;

export interface StatTile {
  title: string;
  value: string;
  detail: string;
  /** Emphasizes `detail`. */
  detailColor?: ColorName;
}

/** Shows two figures side by side, or one above the other when a value needs the width. */
export function StatTiles({ tiles }: { tiles: readonly [StatTile, StatTile] }): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const contentWidth = (width - 2 * SPACING.screen - SPACING.gap) / 2 - 2 * SPACING.card;
  const characterCount = Math.max(MIN_CHARACTER_COUNT, ...tiles.map((tile) => tile.value.length));
  const isSideBySide = characterCount * CHARACTER_WIDTH * fontScale <= contentWidth;

  return (
    <View style={[styles.tiles, isSideBySide && styles.row]}>
      {tiles.map(({ title, value, detail, detailColor }) => (
        <Card
          key={title}
          accessible
          aria-label={`${title}, ${value}, ${detail}`}
          style={[styles.tile, isSideBySide && styles.column]}
        >
          <AppText variant="label" color="textMuted">
            {title}
          </AppText>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText
            variant={detailColor ? 'detailStrong' : 'detail'}
            color={detailColor ?? 'textMuted'}
          >
            {detail}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  tile: { gap: 3 },
  column: { flex: 1 },
});
