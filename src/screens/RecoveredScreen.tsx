import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { ErrorText } from '../components/account/ErrorText';
import { PhotoViewer } from '../components/history/PhotoViewer';
import { Page } from '../components/Page';
import { PhotoImage } from '../components/PhotoImage';
import { useLockedDelete } from '../hooks/usePhotoLock';
import { useRecoveredPhotos } from '../hooks/useRecoveredPhotos';
import type { RootRoutes } from '../navigation/routes';
import { formatDate } from '../constants/wording';
import { dateOfPhotoFile } from '../store/challenge/photoFileName';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';

export function RecoveredScreen({
  navigation,
}: StackScreenProps<RootRoutes, 'Recovered'>): ReactElement {
  const { files, remove } = useRecoveredPhotos();
  const [wanted, setWanted] = useState(0);
  const [deletion, setDeletion] = useState<'asking' | 'failed' | null>(null);
  const removeFile = useLockedDelete(async (name: string) =>
    setDeletion((await remove(name)) ? null : 'failed'),
  );
  const index = Math.min(wanted, files.length - 1);
  const file = files[index];

  if (!file) {
    return (
      <Page title="Recovered" onBack={navigation.goBack}>
        <Text style={text.explanation}>No photo is without its record.</Text>
      </Page>
    );
  }

  const date = dateOfPhotoFile(file);
  return (
    <>
      <PhotoViewer
        title={`Recovered · ${index + 1} of ${files.length}`}
        subtitle={date ? formatDate(date, 'withYear') : 'Date unknown'}
        index={index}
        count={files.length}
        onIndexChange={setWanted}
        renderPage={page =>
          files[page] && (
            <PhotoImage
              file={files[page]}
              size="full"
              fit="contain"
              label="Recovered photo"
              style={surfaces.page}
            />
          )
        }
        onClose={navigation.goBack}
        onDelete={() => setDeletion('asking')}
      >
        <Text style={[text.explanation, text.centred]}>
          This photo’s record was lost or cannot be read. It stays on this phone
          until you delete it.
        </Text>
      </PhotoViewer>
      {deletion && (
        <ConfirmSheet
          icon="delete"
          title="Delete this recovered photo?"
          lines={[
            `The photo${date ? ` of ${formatDate(date, 'withYear')}` : ''} goes from this phone for good.`,
          ]}
          confirmLabel="Delete photo"
          onCancel={() => setDeletion(null)}
          onConfirm={() => void removeFile(file)}
        >
          <ErrorText
            message={
              deletion === 'failed'
                ? 'The photo could not be deleted. Try again.'
                : null
            }
          />
        </ConfirmSheet>
      )}
    </>
  );
}
