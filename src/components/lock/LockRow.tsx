import { useEffect, useState, type ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { palette } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useUser } from '../../contexts/UserContext';
import { useProfile } from '../../hooks/useProfile';
import { surfaces } from '../../styles/surfaces';
import { ListRow } from '../ListRow';

const TITLE = 'Photo lock';

/** The photo lock's switch, as a row for `GroupedRows`. */
export function LockRow(): ReactElement {
  const { lock: device, onForeground } = useServices();
  const { lock } = useUser();
  const on = useProfile(({ photoLock }) => !!photoLock);
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    const read = (): void => void device?.hasPasscode().then(setHasPasscode);
    read();
    return onForeground(read);
  }, [device, onForeground]);

  if (!device) {
    return (
      <ListRow title={TITLE} detail="A browser has no lock" trailing="Off" />
    );
  }
  if (!hasPasscode && !on) {
    return (
      <ListRow
        title={TITLE}
        detail="Set a passcode on this phone first"
        trailing="Off"
      />
    );
  }
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      title={TITLE}
      detail={
        hasPasscode
          ? 'Unlock to see a photo or delete anything'
          : 'Not working until this phone has a passcode again'
      }
      trailing={
        <View aria-hidden style={surfaces.untouchable}>
          <Switch
            value={on}
            thumbColor={palette.text}
            trackColor={{ true: palette.accent, false: palette.hairline }}
          />
        </View>
      }
      onPress={() => void lock.turn(!on)}
    />
  );
}
