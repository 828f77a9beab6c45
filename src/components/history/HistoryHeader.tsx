import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import { useRecoveredPhotos } from '../../hooks/useRecoveredPhotos';
import { counted } from '../../constants/wording';
import { Banner } from '../Banner';
import { ControlIcon } from '../Icon';
import { PageHeader } from '../PageHeader';
import { TintedRow } from '../TintedRow';
import { unreadableCopy } from '../unreadableCopy';

/** The title, then anything that has lost its place: unreadable attempts and photos without a record. */
export function HistoryHeader(): ReactElement {
  const unreadable = useChallenge(state => state.unreadable);
  const { files } = useRecoveredPhotos();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <PageHeader title="History" />
      {unreadable.map(({ sequence, cause }) => (
        <Banner
          key={sequence}
          hue={hues.orange}
          icon="file-alert"
          title="An attempt can’t be opened"
          detail={unreadableCopy[cause]}
        />
      ))}
      {files.length > 0 && (
        <TintedRow
          hue={hues.purple}
          icon="image-search"
          title="Recovered"
          detail={`${counted(files.length, 'photo')} without a record`}
          trailing={
            <ControlIcon name="chevron-right" color={hues.purple.text} />
          }
          onPress={() => navigation.navigate('Recovered')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.betweenCards } });
