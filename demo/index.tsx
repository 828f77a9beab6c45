import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { App } from '../App';
import { Touchable } from '../src/components/Touchable';
import { hues, palette, radii, sizes, spacing } from '../src/constants/theme';
import { surfaces } from '../src/styles/surfaces';
import { text } from '../src/styles/text';
import { openDemo } from './openDemo';

const inWinter = location.search === '?winter';
const opening = openDemo(inWinter ? 'winter' : 'hard');

function DemoApp(): ReactElement {
  const { services, session, finishDay, nextDay } = use(opening);
  const controls = {
    [inWinter ? 'See Hard' : 'See Winter']: () =>
      location.assign(inWinter ? '/' : '/?winter'),
    'Finish day': () => void finishDay(),
    'Next day': nextDay,
  };
  return (
    <View style={surfaces.page}>
      <View style={[surfaces.column, surfaces.row, styles.controls]}>
        <Text style={[text.eyebrow, surfaces.rest, styles.mark]}>
          Sample data
        </Text>
        {Object.entries(controls).map(([label, act]) => (
          <Touchable
            key={label}
            repeatable
            onPress={act}
            style={[styles.control, surfaces.centred]}
          >
            <Text style={styles.label}>{label}</Text>
          </Touchable>
        ))}
      </View>
      <App services={services} session={session} />
    </View>
  );
}

registerRootComponent(() => (
  <Suspense
    fallback={<Text style={text.explanation}>Preparing the samples…</Text>}
  >
    <DemoApp />
  </Suspense>
));

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 4,
    gap: 6,
    backgroundColor: hues.purple.tint,
  },
  control: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.grid,
    borderRadius: radii.capsule,
    backgroundColor: hues.purple.text,
  },
  label: { fontSize: 14, fontWeight: '600', color: palette.onAccent },
  mark: { color: hues.purple.text },
});
