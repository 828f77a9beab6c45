import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hues } from '../../constants/theme';
import { comparablePhotos } from '../../rules/comparison';
import type { Attempt } from '../../rules/model';
import { daysWithPhotos } from '../../rules/photos';
import { standingOf } from '../../rules/standing';
import { surfaces } from '../../styles/surfaces';
import { Explainer } from '../Explainer';
import { Figure } from '../Figure';
import { FigureRow } from '../FigureRow';
import { PhotoPair } from '../PhotoPair';
import { AchievedFigure } from './AchievedFigure';
import { outcomeCopy } from './outcomeCopy';

/** An attempt that is over: how it ended, what it came to, and its first photo beside its last. */
export function AttemptRecap({ attempt }: { attempt: Attempt }): ReactElement {
  const { streak } = standingOf(attempt);
  const photos = comparablePhotos(attempt);
  return (
    <>
      <Explainer {...outcomeCopy(attempt)} />
      <View style={surfaces.card}>
        <FigureRow>
          <AchievedFigure attempt={attempt} />
          <Figure
            centred
            label="Streak"
            value={streak}
            color={hues.orange.text}
          />
          <Figure
            centred
            label="Photos"
            value={daysWithPhotos(attempt).length}
            color={hues.purple.text}
          />
        </FigureRow>
      </View>
      {photos && <PhotoPair before={photos.first} after={photos.last} />}
    </>
  );
}
