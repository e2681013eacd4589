import { getFollowingStep } from '@/guidance/progress';
import { roundSpokenDistance } from '@/guidance/roundDistance';
import type { RouteStep } from '@/guidance/route';
import type { GuidanceState, Prompt } from '@/guidance/state';
import { getFormatters } from '@/hooks/useFormatters';
import { i18n } from '@/i18n';

import { getStopName } from './stopName';

export interface Announcement {
  text: string;
  /** The maneuver is imminent, so the text must not wait for an earlier one. */
  isUrgent: boolean;
}

const t = i18n.getFixedT(null, 'navigation');

/** The router words every arrival as one at the destination. */
function getAlert({ stop, maneuver }: RouteStep, state: GuidanceState): string {
  const isIntermediateStop = stop && stop !== state.remainingStops.at(-1);
  return isIntermediateStop ? t('speech.stopAhead') : maneuver.spokenAlert;
}

function describePrompt({ stage, stepIndex, distanceM }: Prompt, state: GuidanceState): string {
  const step = state.route.steps[stepIndex]!;
  if (stage === 'now') {
    const followingStep = getFollowingStep(state);
    const instruction = step.maneuver.spokenInstruction;
    // The exit of a roundabout follows its entry, whose prompt has named what comes after.
    if (!followingStep || step.maneuver.type === 'ROUNDABOUT_EXIT') return instruction;
    return `${instruction} ${t('speech.then', { instruction: getAlert(followingStep, state) })}`;
  }
  const formatters = getFormatters();
  const { value, unit } = roundSpokenDistance(distanceM, formatters.units);
  const distance = { count: value, distance: formatters.formatNumber(value) };
  if (stage !== 'continue') {
    return t(`speech.in.${unit}`, { ...distance, instruction: getAlert(step, state) });
  }
  return t(unit === 'miles' ? 'speech.continue.miles' : 'speech.continue.kilometres', distance);
}

/** Returns what to say about the transition from `previous` to `state`, if anything. */
export function describeTransition(
  previous: GuidanceState,
  state: GuidanceState,
): Announcement | null {
  const { status, prompt, completedStop } = state;
  const sentences: string[] = [];

  if (completedStop && completedStop !== previous.completedStop) {
    sentences.push(t('speech.stopReached', { name: getStopName(completedStop) }));
  }
  if (status !== previous.status) {
    if (status === 'REROUTING') sentences.push(t('speech.rerouting'));
    if (status === 'ARRIVED') sentences.push(state.route.steps.at(-1)!.maneuver.spokenInstruction);
  }
  if (state.reroute.failure === 'offline' && previous.reroute.failure === null) {
    sentences.push(t('speech.offline'));
  }

  const isNewPrompt = prompt !== null && prompt !== previous.prompt && !prompt.wasSpoken;
  const isUrgent = isNewPrompt && prompt.stage === 'now' && sentences.length === 0;
  if (isNewPrompt) {
    const isDeparture = !previous.prompt && prompt.stepIndex === 1 && prompt.stage !== 'now';
    if (isDeparture) sentences.push(state.route.steps[0]!.maneuver.spokenInstruction);
    sentences.push(describePrompt(prompt, state));
  }
  return sentences.length > 0 ? { text: sentences.join(' '), isUrgent } : null;
}
