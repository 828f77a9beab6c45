import { hues, type Hue } from '../constants/theme';
import type { DayStatus } from '../rules/days';
import type { ControlIconName } from './Icon';

/** Each status has a word and a shape of its own, so none rests on colour alone. */
export const dayStatusLook: Record<
  DayStatus,
  { label: string; icon: ControlIconName; hue: Hue }
> = {
  open: { label: 'Open', icon: 'clock', hue: hues.grey },
  complete: { label: 'Complete', icon: 'check', hue: hues.lime },
  graced: { label: 'Graced', icon: 'shield', hue: hues.yellow },
  missed: { label: 'Missed', icon: 'x', hue: hues.red },
  stopped: { label: 'Stopped', icon: 'square', hue: hues.grey },
};
