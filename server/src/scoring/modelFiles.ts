/** Each network is a `.json` graph and a `.bin` of weights with this name. */
export const MODEL_FILES = {
  joints: 'movenet-thunder',
  mask: 'blazepose-heavy',
} as const;
