// Stands in for expo-local-authentication, with each platform's own answers.
import { Platform } from 'react-native';

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const owner = {
  hasPasscode: true,
  /** What the user does at the system's prompt. */
  answers: async (): Promise<'passes' | 'cancels'> => 'passes',
  /** The title of each prompt that was shown. */
  prompts: [] as string[],

  reset(): void {
    owner.hasPasscode = true;
    owner.answers = async () => 'passes';
    owner.prompts = [];
  },
};

export const getEnrolledLevelAsync = async () =>
  owner.hasPasscode ? SecurityLevel.SECRET : SecurityLevel.NONE;

export async function authenticateAsync(options: { promptMessage: string }) {
  if (!owner.hasPasscode) {
    const error = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
    return { success: false, error };
  }
  owner.prompts.push(options.promptMessage);
  return (await owner.answers()) === 'passes'
    ? { success: true }
    : { success: false, error: 'user_cancel' };
}
