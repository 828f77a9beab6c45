import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues, palette, radii, sizes } from '../../constants/theme';
import { counted, formatDate } from '../../constants/wording';
import { photosHere, type PickedPhoto } from '../../rules/comparison';
import type { Attempt } from '../../rules/model';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { ControlIcon, SubjectIcon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { modeIcons } from '../subjectIcons';
import { Touchable } from '../Touchable';
import { attemptDates, attemptTitle } from './historyCopy';
import { PhotoTile } from './PhotoTile';

const TILE_WIDTH = 54;
const GAP = 6;

export type Side = 0 | 1;
const SIDES = [0, 1] as const;

interface StripProps {
  picked: PickedPhoto;
  onPick(photo: PickedPhoto): void;
}

/** An attempt's thumbnails, opening at the one that is picked. */
function Strip({ picked: { attempt, day }, onPick }: StripProps): ReactElement {
  const days = photosHere(attempt);
  const index = days.findIndex(({ date }) => date === day.date);
  return (
    <View
      role="radiogroup"
      aria-label="Photo to compare"
      style={[surfaces.rest, styles.strip]}
    >
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={days}
        keyExtractor={({ date }) => date}
        initialScrollIndex={Math.max(0, index - 2)}
        renderItem={({ item }) => (
          <PhotoTile
            role="radio"
            aria-label={`Day ${item.dayNumber}, ${formatDate(item.date, 'dayMonth')}`}
            aria-checked={item.date === day.date}
            file={item.photo.file}
            caption={String(item.dayNumber)}
            onPress={() => onPick({ attempt, day: item })}
            style={[styles.tile, item.date === day.date && styles.chosen]}
          />
        )}
      />
    </View>
  );
}

interface PhotoPickerProps {
  attempts: readonly Attempt[];
  pair: [PickedPhoto, PickedPhoto];
  onPick(side: Side, photo: PickedPhoto): void;
}

/** Names the two photos, and changes either to any photo of any attempt. */
export function PhotoPicker({
  attempts,
  pair,
  onPick,
}: PhotoPickerProps): ReactElement {
  const [side, setSide] = useState<Side>(1);
  const [choosing, setChoosing] = useState(false);
  const picked = pair[side];
  const { mode } = picked.attempt;
  const acrossAttempts = pair[0].attempt.id !== pair[1].attempt.id;
  const withPhotos = attempts.filter(each => photosHere(each).length > 0);

  function choose(attempt: Attempt): void {
    const day = photosHere(attempt).at(side === 0 ? 0 : -1);
    if (day) onPick(side, { attempt, day });
    setChoosing(false);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Side to change" style={styles.line}>
        {SIDES.map(each => {
          const { attempt, day } = pair[each];
          const title = `${acrossAttempts ? `${modeCopy[attempt.mode].name} · ` : ''}Day ${day.dayNumber}`;
          const date = formatDate(day.date, 'withYear');
          return (
            <Touchable
              key={each}
              role="radio"
              aria-label={`${each === 0 ? 'Left' : 'Right'}: ${title}, ${date}`}
              aria-checked={each === side}
              onPress={() => setSide(each)}
              style={[
                surfaces.rest,
                styles.side,
                each === side && styles.chosen,
              ]}
            >
              <Text style={[text.row, text.centred]}>{title}</Text>
              <Text style={[text.caption, text.centred]}>{date}</Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.line}>
        {withPhotos.length > 1 && (
          <Touchable
            aria-label={`Change attempt, now ${attemptTitle(picked.attempt)}`}
            onPress={() => setChoosing(true)}
            style={[
              styles.attempt,
              surfaces.centred,
              { backgroundColor: modeHues[mode].tint },
            ]}
          >
            <SubjectIcon name={modeIcons[mode]} color={modeHues[mode].vivid} />
            <ControlIcon
              name="chevron-down"
              size={16}
              color={modeHues[mode].text}
            />
          </Touchable>
        )}
        <Strip
          key={`${side}/${picked.attempt.id}`}
          picked={picked}
          onPick={photo => onPick(side, photo)}
        />
      </View>
      {choosing && (
        <Sheet
          label="Choose an attempt"
          onDismiss={() => setChoosing(false)}
          buttons={
            <CapsuleButton
              look="secondary"
              label="Cancel"
              onPress={() => setChoosing(false)}
            />
          }
        >
          <Text role="heading" aria-level={2} style={text.title}>
            Choose an attempt
          </Text>
          <View>
            {withPhotos.map(attempt => (
              <ListRow
                key={attempt.id}
                leading={
                  <IconDisc
                    icon={modeIcons[attempt.mode]}
                    hue={modeHues[attempt.mode]}
                    size={sizes.touch}
                  />
                }
                title={attemptTitle(attempt)}
                detail={`${attemptDates(attempt)} · ${counted(photosHere(attempt).length, 'photo')}`}
                onPress={() => choose(attempt)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP },
  side: {
    justifyContent: 'center',
    minHeight: sizes.button,
    padding: 4,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  chosen: { borderWidth: 2, borderColor: palette.accent },
  attempt: { width: TILE_WIDTH, borderRadius: radii.chip },
  strip: { height: (TILE_WIDTH * 4) / 3 },
  tile: { width: TILE_WIDTH, marginRight: GAP },
});
