import { type GuidanceState, PROMPT_STAGES, type PromptStage } from './state';

/** A stage is due within `leadTimeS` of driving, and at the latest within `minDistanceM`. */
const THRESHOLDS = {
  far: { leadTimeS: 55, minDistanceM: 300 },
  near: { leadTimeS: 20, minDistanceM: 80 },
  now: { leadTimeS: 6, minDistanceM: 20 },
};
/** A prompt is left out when the next stage would be due before it has been spoken. */
const SPEAKING_TIME_S = 5;
/** "Continue for ..." is spoken only well before the first instruction. */
const CONTINUE_MARGIN_S = 30;
const CONTINUE_MIN_DISTANCE_M = 1000;

function getTriggerDistanceM(stage: keyof typeof THRESHOLDS, speedMps: number): number {
  const { leadTimeS, minDistanceM } = THRESHOLDS[stage];
  return Math.max(minDistanceM, leadTimeS * speedMps);
}

function findDueStage(distanceM: number, speedMps: number): PromptStage | null {
  const nowM = getTriggerDistanceM('now', speedMps);
  const nearM = getTriggerDistanceM('near', speedMps);
  const farM = getTriggerDistanceM('far', speedMps);
  const speakingM = SPEAKING_TIME_S * speedMps;
  if (distanceM <= nowM) return 'now';
  if (distanceM <= nearM) return distanceM > nowM + speakingM ? 'near' : null;
  if (distanceM <= farM) return distanceM > nearM + speakingM ? 'far' : null;
  const continueM = Math.max(CONTINUE_MIN_DISTANCE_M, farM + CONTINUE_MARGIN_S * speedMps);
  return distanceM > continueM ? 'continue' : null;
}

/** Sets `prompt` when a later stage or a later maneuver than that of the last prompt is due. */
export function schedulePrompt(state: GuidanceState): GuidanceState {
  const { prompt, stepIndex, motion } = state;
  if (state.status !== 'ACTIVE' || state.offRouteSince !== null || !motion) return state;

  const step = state.route.steps[stepIndex]!;
  const distanceM = Math.max(0, step.distanceM - state.progressM);
  // A silent start looks like a failure, so the first prompt does not wait to be due.
  const firstStage = distanceM <= getTriggerDistanceM('far', motion.speedMps) ? 'near' : 'far';
  const stage = findDueStage(distanceM, motion.speedMps) ?? (prompt ? null : firstStage);
  if (stage === null) return state;
  if (step.stop) {
    // Reaching a stop has its own announcement, and a skipped stop has none.
    if (stage === 'now' || !state.remainingStops.includes(step.stop)) return state;
  }
  // The prompt for entering a roundabout already names the exit.
  if (step.maneuver.type === 'ROUNDABOUT_EXIT' && stage !== 'now') return state;

  const isNew =
    !prompt ||
    stepIndex > prompt.stepIndex ||
    (stepIndex === prompt.stepIndex &&
      PROMPT_STAGES.indexOf(stage) > PROMPT_STAGES.indexOf(prompt.stage));
  return isNew ? { ...state, prompt: { stepIndex, stage, distanceM } } : state;
}
