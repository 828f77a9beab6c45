import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { text } from '../../styles/text';

export function ErrorText({
  message,
}: {
  message: string | null;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" style={text.error}>
      {message}
    </Text>
  );
}
