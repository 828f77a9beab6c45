import { Platform } from 'react-native';
import { hues } from '../../constants/theme';
import type { Refusal } from '../../rules/checklist';
import { latestDay, tasksLeft } from '../../rules/days';
import { costOfMiss, type MissCost } from '../../rules/missCost';
import type { Attempt } from '../../rules/model';
import type { CameraFault } from '../../services/camera/camera';
import type { BannerProps } from '../Banner';
import type { ExplainerProps } from '../Explainer';

export const ADVICE =
  'From the neck down, arms a little out. Same spot and clothes each day.';

export const faultCopy: Record<CameraFault, ExplainerProps> = {
  denied: {
    icon: 'camera-lock-outline',
    hue: hues.purple,
    title: 'Camera access is off',
    lines: [
      'The daily photo is one of the tasks, and it can only be taken here.',
      Platform.OS === 'web'
        ? 'Allow the camera for this site in your browser’s settings, then try again.'
        : 'Allow the camera for Daykeep in Settings.',
    ],
  },
  missing: {
    icon: 'camera-off-outline',
    hue: hues.orange,
    title: 'No camera found',
    lines: ['This device has no camera on that side, or none at all.'],
  },
  busy: {
    icon: 'camera-timer',
    hue: hues.orange,
    title: 'The camera is busy',
    lines: [
      'Another app or a video call may be using it. Close that, then try again.',
    ],
  },
  insecure: {
    icon: 'lock-alert-outline',
    hue: hues.orange,
    title: 'The camera needs a secure page',
    lines: ['Browsers give the camera only to an https address or localhost.'],
  },
};

export const blockedCopy: Record<'face' | 'darkness', ExplainerProps> = {
  face: {
    icon: 'face-recognition',
    hue: hues.red,
    title: 'Face visible — retake from the neck down',
    lines: [
      'That picture has been deleted. Lower the phone or step closer, until your chin is above the frame.',
    ],
  },
  darkness: {
    icon: 'lightbulb-on-outline',
    hue: hues.yellow,
    title: 'Too dark',
    lines: ['Turn on a light, and check that nothing covers the camera.'],
  },
};

export const refusedCopy: Record<Refusal, ExplainerProps> = {
  day_closed: {
    icon: 'clock-alert-outline',
    hue: hues.yellow,
    title: 'This day has ended',
    lines: ['It is too late to take its photo.'],
  },
  clock_wrong: {
    icon: 'clock-alert-outline',
    hue: hues.yellow,
    title: 'Check the phone’s clock',
    lines: ['This day can take no photo until the clock is sorted out.'],
  },
};

const COST_OF_DISCARDING: Record<MissCost, string> = {
  grace: 'Without it, the day uses this week’s grace.',
  pause: 'Without it, the day is missed and your run pauses.',
  reset: 'Without it, the day is missed and your run resets.',
};

/** What discarding the photo under review would mean. */
export function discardLines(
  attempt: Attempt,
  { replaces, overdue }: { replaces: boolean; overdue: boolean },
): string[] {
  if (replaces) return ['The day keeps its earlier photo.'];
  if (!overdue) return ['It is not saved, and the day needs a photo.'];
  const tooLate = 'The day has ended, so no other photo can be taken.';
  // With another task left open the day is missed either way.
  return tasksLeft(attempt.rules, latestDay(attempt)).length === 1
    ? [tooLate, COST_OF_DISCARDING[costOfMiss(attempt)]]
    : [tooLate];
}

export const noticeCopy = {
  capture_failed: {
    icon: 'camera-off-outline',
    hue: hues.orange,
    title: 'The camera took no picture',
    detail: 'Another app or a call may be using it. Try again.',
    alert: true,
  },
  disk_full: {
    icon: 'harddisk-remove',
    hue: hues.red,
    title: 'Storage is full',
    detail: 'Free some space, then take the photo again.',
    alert: true,
  },
  not_saved: {
    icon: 'harddisk-remove',
    hue: hues.red,
    title: 'Not saved: storage may be full',
    detail:
      'Free some space, then save again. The photo stays here until you leave.',
    alert: true,
  },
  unchecked: {
    icon: 'shield-alert-outline',
    hue: hues.yellow,
    title: 'Face check unavailable',
    detail:
      'You can save it unchecked. It counts for the day, and stays on this phone until a later check is clear.',
  },
  too_late_to_retake: {
    icon: 'clock-alert-outline',
    hue: hues.yellow,
    title: 'This day has just ended',
    detail:
      'This photo was taken in time, and counts if you save it. It is too late for another.',
    alert: true,
  },
  checking: {
    icon: 'shield-search',
    hue: hues.grey,
    title: 'Checking for a face…',
    detail: 'The check runs on this phone.',
  },
  clear: {
    icon: 'shield-check-outline',
    hue: hues.lime,
    title: 'No face found',
    detail: 'It will be saved as you see it, with no filter.',
  },
} as const satisfies Record<string, BannerProps>;

export const REPLACES = 'Saving replaces this day’s earlier photo.';
