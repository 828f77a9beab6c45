import { BUILT } from './builtPaths';
import { answerTasks } from './scores/answerTasks';
import { loadScorer } from './scoring';

answerTasks(loadScorer(BUILT.models));
