import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { text } from '../../styles/text';

export function ErrorText({
  message,
}: {
  message: string | null;
}): ReactElement | null {
  // On a phone the role alone is not read out.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" style={text.error}>
      {message}
    </Text>
  );
}
