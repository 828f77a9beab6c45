import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { palette } from '../../constants/theme';
import type { DateKey } from '../../rules/calendar';
import type { DayWithPhoto } from '../../rules/photos';
import { PhotoTile } from './PhotoTile';

const TILE_WIDTH = 66;
const STRIDE = TILE_WIDTH + 6;
const IN_VIEW = 8;

interface PhotoStripProps {
  days: DayWithPhoto[];
  selected: DateKey;
  onSelect(date: DateKey): void;
}

/** A row of thumbnails to pick one from, opening at the one that is picked. */
export function PhotoStrip({
  days,
  selected,
  onSelect,
}: PhotoStripProps): ReactElement {
  const selectedIndex = days.findIndex(day => day.date === selected);
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Photo to compare"
      style={styles.strip}
      data={days}
      extraData={selected}
      keyExtractor={day => day.date}
      windowSize={3}
      initialNumToRender={IN_VIEW}
      initialScrollIndex={Math.max(0, selectedIndex - 3)}
      getItemLayout={(_, index) => ({
        index,
        length: STRIDE,
        offset: STRIDE * index,
      })}
      renderItem={({ item: day }) => (
        <PhotoTile
          role="radio"
          aria-checked={day.date === selected}
          file={day.photo.file}
          title={`Day ${day.dayNumber}`}
          onPress={() => onSelect(day.date)}
          style={[styles.tile, day.date === selected && styles.selected]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tile: { width: TILE_WIDTH, marginRight: STRIDE - TILE_WIDTH },
  selected: { borderWidth: 3, borderColor: palette.accent },
});
