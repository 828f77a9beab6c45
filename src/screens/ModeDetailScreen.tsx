import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { GroupedRows } from '../components/GroupedRows';
import { HourPicker } from '../components/HourPicker';
import {
  ClosingRow,
  RuleTiles,
  TaskList,
} from '../components/modes/ModeRulesList';
import { SeasonPreview, SeasonView } from '../components/modes/SeasonView';
import { StartButtons } from '../components/modes/StartButtons';
import { StartNotes } from '../components/modes/StartNotes';
import { TargetsForm, TargetsSheet } from '../components/modes/TargetsSheet';
import {
  WinterQuestion,
  withWinterAnswers,
} from '../components/modes/WinterQuestions';
import { Page } from '../components/Page';
import { modeCopy } from '../constants/modeCopy';
import { formatDateRange } from '../constants/wording';
import { useUser } from '../contexts/UserContext';
import { useChallenge } from '../hooks/useChallenge';
import type { RootRoutes } from '../navigation/routes';
import type { Attempt, Targets } from '../rules/model';
import { MODES, type Mode, type ToggleKey } from '../rules/modes';
import { startOutlook } from '../rules/outlook';
import { suggestedPlan } from '../store/account/starting';
import { latestAttempt } from '../store/challenge/challengeState';

export function ModeDetailScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'ModeDetail'>): ReactElement {
  const { mode, rulesOnly } = route.params;
  const run = useChallenge(state =>
    rulesOnly ? latestAttempt(state) : undefined,
  );
  return run ? (
    <RunRules attempt={run} onBack={navigation.goBack} />
  ) : (
    <NewRun key={mode} mode={mode} onBack={navigation.goBack} />
  );
}

/** The rules that this run began with, which a later release's mode may no longer have. */
function RunRules({
  attempt,
  onBack,
}: {
  attempt: Attempt;
  onBack(): void;
}): ReactElement {
  const [editing, setEditing] = useState<ToggleKey>();
  const { mode, rules, targets } = attempt;
  return (
    <Page title={`${modeCopy[mode].name} mode`} onBack={onBack}>
      <RuleTiles mode={mode} rules={rules} />
      <TaskList rules={rules} targets={targets} onEdit={setEditing} />
      <GroupedRows>
        <ClosingRow />
      </GroupedRows>
      {mode === 'winter' && <SeasonView attempt={attempt} />}
      {editing && (
        <TargetsSheet
          attempt={attempt}
          focused={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}

function NewRun({
  mode,
  onBack,
}: {
  mode: Mode;
  onBack(): void;
}): ReactElement {
  const user = useUser();
  const moment = useChallenge(state => state.moment);
  const isWinter = mode === 'winter';
  const [plan, setPlan] = useState(() => {
    const suggested = suggestedPlan(user, mode);
    return isWinter
      ? { ...suggested, targets: withWinterAnswers(suggested.targets) }
      : suggested;
  });
  const [editing, setEditing] = useState<ToggleKey>();
  const setTargets = (targets: Targets): void => setPlan({ ...plan, targets });
  const rules = MODES[mode];
  const outlook = startOutlook(mode, moment);
  const tiles = <RuleTiles mode={mode} rules={rules} />;

  return (
    <Page
      title={`${modeCopy[mode].name} mode`}
      eyebrow={formatDateRange(outlook.firstDate, outlook.lastDate)}
      onBack={onBack}
      footer={<StartButtons plan={plan} outlook={outlook} />}
    >
      <StartNotes outlook={outlook} moment={moment} />
      {isWinter ? <SeasonPreview moment={moment} /> : tiles}
      <GroupedRows>
        {isWinter &&
          (['early_wake', 'no_scrolling'] as const).map(task => (
            <WinterQuestion
              key={task}
              task={task}
              targets={plan.targets}
              onChange={setTargets}
            />
          ))}
        <HourPicker
          hour={plan.hour}
          onChange={hour => setPlan({ ...plan, hour })}
        />
        <ClosingRow />
      </GroupedRows>
      {isWinter && tiles}
      <TaskList rules={rules} targets={plan.targets} onEdit={setEditing} />
      {editing && (
        <TargetsForm
          rules={rules}
          targets={plan.targets}
          focused={editing}
          onDone={targets => {
            setTargets(targets);
            setEditing(undefined);
          }}
        />
      )}
    </Page>
  );
}
