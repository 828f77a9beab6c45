import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { App } from '../App';
import { CapsuleButton } from '../src/components/CapsuleButton';
import { hues, spacing } from '../src/constants/theme';
import { surfaces } from '../src/styles/surfaces';
import { text } from '../src/styles/text';
import { openDemo } from './openDemo';

const opening = openDemo();

function DemoApp(): ReactElement {
  const { services, session, finishDay, nextDay } = use(opening);
  return (
    <View style={surfaces.page}>
      <View style={[surfaces.column, surfaces.row, styles.controls]}>
        <Text style={[text.eyebrow, surfaces.rest, styles.mark]}>
          Sample data
        </Text>
        <CapsuleButton
          look="secondary"
          label="Finish day"
          onPress={() => void finishDay()}
        />
        <CapsuleButton hue={hues.purple} label="Next day" onPress={nextDay} />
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
    paddingVertical: 6,
    backgroundColor: hues.purple.tint,
  },
  mark: { color: hues.purple.text },
});
