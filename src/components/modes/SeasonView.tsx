import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, radii, spacing } from '../../constants/theme';
import { counted, formatDate } from '../../constants/wording';
import { useChallenge } from '../../hooks/useChallenge';
import { beginAttempt } from '../../rules/lifecycle';
import type { Attempt } from '../../rules/model';
import {
  finishMovedBy,
  isWinterSeason,
  seasonOf,
  type Season,
  type SeasonDateKind,
  type SeasonMark,
  type SeasonMonth,
} from '../../rules/season';
import type { Moment } from '../../rules/wallClock';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { Figure } from '../Figure';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon, SubjectIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const LONGEST_MONTH = 31;
const PIN = 22;

function useSeason(attempt: Attempt): Season {
  const zone = useChallenge(state => state.moment.zone);
  return useMemo(() => seasonOf(attempt, zone), [attempt, zone]);
}

function markName({ dayNumber, isFinish }: SeasonMark): string {
  return isFinish ? 'Finish' : `Day ${dayNumber}`;
}

function finishLine(season: Season): string {
  const { finish, firstFinish, daysPaused, daysDone } = season;
  if (!finish) return `Stopped after ${counted(daysDone, 'day')}`;
  const date = formatDate(finish, 'short');
  if (daysPaused === 0) return `No pauses. The finish is ${date}.`;
  return `${counted(daysPaused, 'paused day')} moved the finish from ${formatDate(firstFinish, 'dayMonth')} to ${date}.`;
}

function Pin({ mark }: { mark: SeasonMark }): ReactElement {
  const color = mark.reached ? palette.onAccent : palette.text;
  const centre = (Number(mark.date.slice(8)) - 0.5) / LONGEST_MONTH;
  return (
    <View
      style={[
        surfaces.centred,
        styles.pin,
        mark.reached && styles.reachedPin,
        { left: `${centre * 100}%` },
      ]}
    >
      {mark.isFinish ? (
        <SubjectIcon name="flag-checkered" size={13} color={color} />
      ) : (
        // Part of the drawing, whose label gives the same dates in words.
        <Text allowFontScaling={false} style={[styles.pinText, { color }]}>
          {mark.dayNumber}
        </Text>
      )}
    </View>
  );
}

function MonthRow({
  month: { first, dates, pausedMonthsAfter },
  marks,
}: {
  month: SeasonMonth;
  marks: SeasonMark[];
}): ReactElement {
  return (
    <>
      <View style={surfaces.row}>
        <Text
          allowFontScaling={false}
          style={[
            text.eyebrow,
            styles.month,
            isWinterSeason(first) && styles.inSeason,
          ]}
        >
          {formatDate(first, 'month')}
        </Text>
        <View style={[surfaces.rest, styles.dates]}>
          {dates.map(({ date, kind }) => (
            <View key={date} style={styles.date}>
              <View style={[styles.bar, bars[kind]]} />
            </View>
          ))}
          {marks
            .filter(({ date }) => date.startsWith(first.slice(0, 7)))
            .map(mark => (
              <Pin key={mark.dayNumber} mark={mark} />
            ))}
        </View>
      </View>
      {pausedMonthsAfter > 0 && (
        <Text style={[text.caption, text.centred]}>
          {`${counted(pausedMonthsAfter, 'more month')} paused`}
        </Text>
      )}
    </>
  );
}

/** A row for each month and a bar for each date, with pins on Days 30 and 60 and the finish. */
function SeasonChart({ season }: { season: Season }): ReactElement {
  const { months, marks } = season;
  const label = [
    `The season: ${months.map(({ first }) => formatDate(first, 'month')).join(', ')}`,
    ...marks.map(
      mark => `${markName(mark)} on ${formatDate(mark.date, 'short')}`,
    ),
  ].join('. ');
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {months.map(month => (
        <MonthRow key={month.first} month={month} marks={marks} />
      ))}
    </View>
  );
}

/** A card with the run laid over its months, and what its pauses did to the finish. */
export function SeasonView({ attempt }: { attempt: Attempt }): ReactElement {
  const season = useSeason(attempt);
  return (
    <View style={[surfaces.card, styles.card]}>
      <SeasonChart season={season} />
      <Text style={text.caption}>{finishLine(season)}</Text>
    </View>
  );
}

/** The season of a Winter run that would start now. */
export function SeasonPreview({ moment }: { moment: Moment }): ReactElement {
  const run = beginAttempt({ id: '', sequence: 0, mode: 'winter' }, moment);
  return (
    <View style={[surfaces.card, styles.card]}>
      <SeasonChart season={seasonOf(run, moment.zone)} />
      <Text style={text.caption}>
        {isWinterSeason(run.startDate)
          ? 'The season is on, from October to January.'
          : 'Made for October to January, and open all year.'}
      </Text>
    </View>
  );
}

export function SeasonSheet({
  attempt,
  onClose,
}: {
  attempt: Attempt;
  onClose(): void;
}): ReactElement {
  const season = useSeason(attempt);
  const moved = finishMovedBy(season);
  return (
    <Sheet
      label="Your season"
      onDismiss={onClose}
      buttons={
        <CapsuleButton look="secondary" label="Close" onPress={onClose} />
      }
    >
      <Text role="heading" aria-level={2} style={text.title}>
        Your season
      </Text>
      <View style={styles.figures}>
        <Figure
          label="Done"
          value={season.daysDone}
          unit={`of ${attempt.rules.lengthDays}`}
          color={hues.blue.text}
        />
        {season.daysPaused > 0 && (
          <Figure
            label="Paused"
            value={season.daysPaused}
            unit={season.daysPaused === 1 ? 'day' : 'days'}
            color={hues.orange.text}
          />
        )}
      </View>
      <SeasonChart season={season} />
      <View style={styles.marks}>
        <GroupedRows>
          {season.marks.map(mark => (
            <ListRow
              key={mark.dayNumber}
              title={markName(mark)}
              detail={
                mark.isFinish && moved > 0
                  ? `Moved ${counted(moved, 'day')}, from ${formatDate(season.firstFinish, 'short')}`
                  : undefined
              }
              leading={
                <ControlIcon
                  name={mark.reached ? 'check-circle' : 'circle'}
                  color={mark.reached ? hues.blue.vivid : palette.secondary}
                />
              }
              trailing={`${mark.reached ? 'Reached ' : ''}${formatDate(mark.date, 'short')}`}
            />
          ))}
        </GroupedRows>
      </View>
    </Sheet>
  );
}

// A pause is a dot and a day is a bar, so that neither rests on colour alone.
const bars = StyleSheet.create<Record<SeasonDateKind, object>>({
  done: { backgroundColor: hues.blue.vivid },
  open: { backgroundColor: palette.text },
  ahead: { backgroundColor: hues.blue.vivid, opacity: 0.3 },
  added: { backgroundColor: hues.orange.vivid, opacity: 0.45 },
  paused: { backgroundColor: hues.orange.vivid, height: 6 },
  outside: { backgroundColor: palette.hairline, height: 2 },
});

const styles = StyleSheet.create({
  card: { gap: spacing.betweenCards },
  chart: { gap: 8 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.betweenSections,
  },
  marks: { marginHorizontal: -spacing.gutter },
  month: { minWidth: 30 },
  inSeason: { color: hues.blue.text },
  dates: { flexDirection: 'row', alignItems: 'center', height: PIN },
  date: { width: `${100 / LONGEST_MONTH}%`, alignItems: 'center' },
  bar: { width: '64%', height: PIN, borderRadius: radii.capsule },
  pin: {
    position: 'absolute',
    minWidth: PIN,
    minHeight: PIN,
    marginLeft: -PIN / 2,
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: palette.text,
    backgroundColor: palette.card,
  },
  reachedPin: { backgroundColor: palette.text },
  pinText: { fontSize: 11, fontWeight: '700' },
});
