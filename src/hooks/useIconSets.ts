import { create } from 'zustand';

export type IconSets = typeof import('../constants/iconSets');

/** Undefined until loaded: the fonts and their 7,000 glyph names would hold up the first frame. */
export const useIconSets = create<IconSets | undefined>(() => undefined);

export async function loadIconSets(): Promise<void> {
  const sets = await import('../constants/iconSets');
  // A slow font is reported as failed, and may still arrive.
  await Promise.allSettled([
    sets.controls.loadFont(),
    sets.subjects.loadFont(),
  ]);
  useIconSets.setState(sets, true);
}
