import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import { counted } from '../../constants/wording';
import { useChallenge } from '../../hooks/useChallenge';
import { useRecoveredPhotos } from '../../hooks/useRecoveredPhotos';
import { Banner } from '../Banner';
import { ControlIcon } from '../Icon';
import { PageHeader } from '../PageHeader';
import { TintedRow } from '../TintedRow';
import { unreadableCopy } from '../unreadableCopy';
import { DeleteUnreadableSheet } from './DeleteSheets';

/** The title, then anything that has lost its place: photos without a record, and unreadable attempts. */
export function HistoryHeader(): ReactElement {
  const unreadable = useChallenge(state => state.unreadable);
  const { files } = useRecoveredPhotos();
  const navigation = useNavigation();
  const [askingAbout, setAskingAbout] = useState<number>();
  // The account's copy can mend the record while its sheet is up.
  const asked = unreadable.find(({ sequence }) => sequence === askingAbout);
  return (
    <View style={styles.header}>
      <PageHeader title="History" />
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
      {unreadable.map(({ sequence, cause }) => (
        <Banner
          key={sequence}
          hue={hues.orange}
          icon="file-alert"
          title="An attempt can’t be opened"
          detail={unreadableCopy[cause]}
          action={{ label: 'Delete', onPress: () => setAskingAbout(sequence) }}
        />
      ))}
      {asked && (
        <DeleteUnreadableSheet
          record={asked}
          onClose={() => setAskingAbout(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.betweenCards } });
