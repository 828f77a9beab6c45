import type { CameraAccess } from './camera';

export const deviceCamera: CameraAccess = {
  async readPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'askable' : state;
  },
  // A browser asks by itself when the preview opens.
  ask: async () => true,
};
