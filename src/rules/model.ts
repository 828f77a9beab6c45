import type { ScoreFigures } from '../../contract/scores';
import { SCORER_FAILURES } from '../../contract/scoreTerms';
import type { DateKey } from './calendar';
import type { Mode, TaskKey, ToggleKey } from './modes';

// Instants are epoch milliseconds. Whatever can be derived is left out: see standing.ts.

export interface Photo {
  /** The name of its file and thumbnail. Every capture gets a new one. */
  file: string;
  takenAt: number;
  widthPx: number;
  heightPx: number;
  /** Only a `clear` photo may leave the phone. `face` comes from a later check of an `unchecked` one. */
  faceCheck: 'clear' | 'unchecked' | 'face';
  uploadState: 'pending' | 'uploaded' | 'failed';
  /** Stored before the first byte is sent, so that a delete always reaches the server's copy. */
  uploadBegun?: true;
}

export interface DayLog {
  date: DateKey;
  dayNumber: number;
  /** The closing time promised when the day opened. */
  deadline: number;
  /** Holds `photo` too, and keeps it when a closed day's photo is deleted. */
  done: TaskKey[];
  photo?: Photo;
  closedAt?: number;
  graced?: true;
  /** A miss that the missed-day sheet has still to explain. */
  unanswered?: true;
}

export interface UndoEntry {
  task: ToggleKey;
  previousDone: boolean;
  at: number;
}

export const SCORE_FAILURES = [
  ...SCORER_FAILURES,
  'no_photo',
  'photo_not_cleared',
  'photo_missing',
  'upload_failed',
  'no_room',
  'server_error',
  'invalid_result',
] as const;
export type ScoreFailure = (typeof SCORE_FAILURES)[number];

export type Score = {
  dayNumber: number;
  /** The photo held against Day 1. Absent when there was none to use. */
  compared?: { date: DateKey; file: string };
} & (
  | { state: 'queued'; remoteId?: string; failedTries?: number }
  | { state: 'done'; figures: ScoreFigures }
  | { state: 'failed'; failure: ScoreFailure }
);

export interface Attempt {
  id: string;
  /** Orders the user's attempts without trusting the clock. */
  sequence: number;
  mode: Mode;
  startDate: DateKey;
  abandonedAt?: number;
  /** By date, never empty. Only the last can be open. */
  days: DayLog[];
  /** The open day's toggles, oldest first. */
  undo: UndoEntry[];
  scores: Score[];
  /** Photo files that the record no longer uses, kept here until they are gone. */
  filesToDelete: string[];
  /** The same for the server's copies. */
  remoteKeysToDelete: string[];
}

/** What is left of a deleted attempt until its files and server copies are gone. */
export interface DeletedAttempt {
  id: string;
  sequence: number;
  filesToDelete: string[];
  serverDeleteOwed: boolean;
}
