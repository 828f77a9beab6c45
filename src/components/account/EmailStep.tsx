import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { hues, spacing } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import type { SignInFlow } from '../../hooks/useSignIn';
import type { SignedOutNotice } from '../../store/account/session';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Banner, type BannerProps } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { Figure } from '../Figure';
import { Page } from '../Page';
import { Ring } from '../Ring';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { TextField } from './TextField';

const NOTICES: Record<SignedOutNotice, BannerProps> = {
  expired: {
    hue: hues.orange,
    icon: 'lock-clock',
    title: 'Your sign-in has expired',
    detail:
      'Your days and photos are still on this phone. Sign in with the same address to carry on.',
  },
  deleted: {
    hue: hues.grey,
    icon: 'account-remove',
    title: 'Your account is deleted',
    detail: 'Its photos and records are gone from this phone and the server.',
  },
  erased: {
    hue: hues.orange,
    icon: 'account-question',
    title: 'This phone’s copy is erased',
    detail:
      'The server never confirmed the delete. Sign in to check, and delete again if your account is still there.',
  },
};

export function EmailStep({ flow }: { flow: SignInFlow }): ReactElement {
  const notice = useStore(useSession().state, state =>
    state.status === 'signedOut' ? state.notice : undefined,
  );
  return (
    <Page
      footer={
        <>
          <TextField
            label="E-mail address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            enterKeyHint="send"
            value={flow.email}
            error={flow.error}
            onChangeText={flow.setEmail}
            onSubmitEditing={flow.sendCode}
          />
          <CapsuleButton
            label="Send code"
            busy={flow.busy === 'send'}
            onPress={flow.sendCode}
          />
          {flow.mayHaveCode && (
            <CapsuleButton
              look="quiet"
              label="I have a code"
              onPress={flow.enterEarlierCode}
            />
          )}
        </>
      }
    >
      {notice && <Banner {...NOTICES[notice]} />}
      <View style={[surfaces.centred, styles.hero]}>
        <Ring hue={hues.lime} filled={0.8} size={140} stroke={24}>
          <Figure value={75} size={36} color={hues.lime.vivid} centred />
        </Ring>
        <Text role="heading" aria-level={1} style={text.largeTitle}>
          Daykeep
        </Text>
        <Text style={[text.explanationBright, text.centred]}>
          Finish your 75- or 90-day challenge.
        </Text>
      </View>
      <Benefits />
      <LegalLinks />
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: 8, paddingVertical: spacing.betweenCards },
});
