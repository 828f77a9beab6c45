import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '../components/Chip';
import { GlassDisc } from '../components/GlassDisc';
import { WholePhoto } from '../components/history/DayPicture';
import { FullScreen } from '../components/history/FullScreen';
import { Scrubber } from '../components/history/Scrubber';
import { Page } from '../components/Page';
import { formatDate } from '../constants/wording';
import { useAttempt } from '../hooks/useAttempt';
import { usePhotosLocked } from '../hooks/usePhotoLock';
import { useReducedMotion } from '../hooks/useReducedMotion';
import type { RootRoutes } from '../navigation/routes';
import { photosToPlay, type Pace } from '../rules/comparison';
import { weekIndexOf } from '../rules/weeks';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';

// Under three pictures a second, the most that is safe for anyone sensitive to flicker.
const FRAME_MS: Record<Pace, number> = { day: 350, week: 900 };
const PACES = ['day', 'week'] as const;
/** The photos that wait beneath the one in view, so that each has loaded before its turn. */
const LOADED_AHEAD = 2;

export function PlayThroughScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'PlayThrough'>): ReactElement {
  const attempt = useAttempt(route.params.attemptId);
  const locked = usePhotosLocked();
  const still = useReducedMotion();
  const [pace, setPace] = useState<Pace>('day');
  const [wanted, setWanted] = useState(0);
  const [paused, setPaused] = useState<boolean>();

  const photos = attempt ? photosToPlay(attempt, pace) : [];
  const last = photos.length - 1;
  const index = Math.min(wanted, last);
  const playing = !(paused ?? still) && !locked && index < last;
  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(() => setWanted(index + 1), FRAME_MS[pace]);
    return () => clearTimeout(timer);
  }, [playing, index, pace]);

  const day = photos[index];
  if (!attempt || !day || last === 0) {
    return (
      <Page title="Play" onBack={navigation.goBack}>
        <Text style={text.explanation}>
          Playing an attempt takes two of its photos on this phone.
        </Text>
      </Page>
    );
  }

  const title = `Day ${day.dayNumber}`;
  return (
    <FullScreen
      title={title}
      subtitle={`Week ${weekIndexOf(attempt, day.date) + 1} · ${formatDate(day.date, 'withYear')}`}
      onClose={navigation.goBack}
      stage={photos.slice(index, index + 1 + LOADED_AHEAD).map(each => (
        <View
          key={each.date}
          aria-hidden={each !== day}
          style={[StyleSheet.absoluteFill, each === day && styles.inView]}
        >
          {(each === day || !locked) && <WholePhoto day={each} />}
        </View>
      ))}
    >
      <View style={surfaces.row}>
        <GlassDisc
          icon={playing ? 'pause' : index === last ? 'rotate-ccw' : 'play'}
          label={playing ? 'Pause' : index === last ? 'Play again' : 'Play'}
          disabled={locked}
          onPress={() => {
            setPaused(playing);
            if (index === last) setWanted(0);
          }}
        />
        <Scrubber
          index={index}
          last={last}
          spoken={title}
          onChange={next => {
            setPaused(true);
            setWanted(next);
          }}
        />
      </View>
      <View role="radiogroup" aria-label="Pace" style={styles.paces}>
        {PACES.map(each => (
          <Chip
            key={each}
            label={`By ${each}`}
            selected={each === pace}
            onPress={() => {
              setPace(each);
              setWanted(0);
            }}
          />
        ))}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  inView: { zIndex: 1 },
  paces: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
