import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import type { DateKey } from '../../rules/calendar';
import { Banner } from '../Banner';

export function RetakeBanner({
  date,
  why,
}: {
  date: DateKey;
  why?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      hue={hues.orange}
      icon="camera-retake"
      title="Take today’s photo again"
      detail={why}
      action={{
        label: 'Retake',
        onPress: () => navigation.navigate('Camera', { date }),
      }}
    />
  );
}
