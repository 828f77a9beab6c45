import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DateKey } from '../rules/calendar';
import type { Mode } from '../rules/modes';

export type ProgressRoutes = {
  Progress: undefined;
  ScoreDetail: { attemptId: string; dayNumber: number };
};

export type TabRoutes = {
  TodayTab: undefined;
  ProgressTab: NavigatorScreenParams<ProgressRoutes> | undefined;
  HistoryTab: undefined;
  SettingsTab: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Paywall: undefined;
  Legal: { page: 'terms' | 'privacy' };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Questionnaire: undefined;
  ChooseMode: undefined;
  /** `rulesOnly` is for reading the rules of a run under way, with no Start. */
  ModeDetail: { mode: Mode; rulesOnly?: boolean };
  /** The date that the photo is for. */
  Camera: { date: DateKey };
  Finish: { attemptId: string };
  Day: { attemptId: string; date: DateKey };
  /** `weekIndex` counts from 0. */
  Week: { attemptId: string; weekIndex: number };
  /** It opens on the photos of `from` and `date`, or else the attempt's first and last. */
  Compare: { attemptId: string; from?: DateKey; date?: DateKey };
  PlayThrough: { attemptId: string };
  Recovered: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is given an app's routes
    interface RootParamList extends RootRoutes {}
  }
}
