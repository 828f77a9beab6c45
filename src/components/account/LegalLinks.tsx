import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CapsuleButton } from '../CapsuleButton';

export function LegalLinks(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View style={styles.links}>
      <CapsuleButton
        look="quiet"
        label="Terms"
        onPress={() => navigate('Legal', { page: 'terms' })}
      />
      <CapsuleButton
        look="quiet"
        label="Privacy"
        onPress={() => navigate('Legal', { page: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
