import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';

/** A short grid of equal tiles. Give each tile `flexGrow: 1` to make a row's tiles as tall as it. */
export function TileGrid({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactNode {
  // Rounded down: a hair too wide, and the last tile of a row wraps.
  const width = `${Math.floor(1000 / columns) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((tile, index) => (
        <View key={isValidElement(tile) ? tile.key : index} style={[styles.cell, { width }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
