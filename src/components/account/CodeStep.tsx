import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { displayEmail } from '../../../contract/email';
import { hues } from '../../constants/theme';
import type { SignInFlow } from '../../hooks/useSignIn';
import { text } from '../../styles/text';
import { Banner } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { Page } from '../Page';
import { TextField } from './TextField';

const WHERE_TO_LOOK = {
  console:
    'It prints the code instead. Look in the terminal where the server is running.',
  fixed: 'It is a stand-in, and its code is always 000000.',
};

interface CodeStepProps {
  flow: SignInFlow;
  sent: NonNullable<SignInFlow['sent']>;
}

export function CodeStep({ flow, sent }: CodeStepProps): ReactElement {
  const { delivery = 'email', changeAddress } = flow;
  const went = delivery === 'email' ? 'was sent to' : 'is ready for';
  const lead = {
    first: `A six-digit code ${went}`,
    new: `A new code ${went}`,
    earlier: 'Use the latest code for',
  }[sent.which];

  // Android's Back would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const handler = BackHandler.addEventListener('hardwareBackPress', () => {
      changeAddress();
      return true;
    });
    return () => handler.remove();
  }, [changeAddress]);

  return (
    <Page
      title="Enter your code"
      onBack={changeAddress}
      footer={
        <CapsuleButton
          label="Sign in"
          busy={flow.busy === 'verify'}
          onPress={flow.verify}
        />
      }
    >
      <Text role="status" style={text.explanationBright}>
        {lead} {displayEmail(sent.to)}. It works for 10 minutes.
      </Text>
      {delivery !== 'email' && (
        <Banner
          hue={hues.blue}
          icon="console"
          title="This server sends no e-mail"
          detail={WHERE_TO_LOOK[delivery]}
        />
      )}
      <TextField
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={flow.code}
        error={flow.error}
        onChangeText={flow.setCode}
        onSubmitEditing={flow.verify}
      />
      <CapsuleButton
        look="quiet"
        label="Resend code"
        busy={flow.busy === 'send'}
        onPress={flow.sendCode}
      />
    </Page>
  );
}
