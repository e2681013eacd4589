import { getManeuverEndIndex } from '@/guidance/progress';
import type { Maneuver, RouteStep } from '@/guidance/route';
import type { GuidanceState } from '@/guidance/state';
import { getStopName } from '@/navigation/stopName';

export interface ManeuverText {
  title: string;
  /** The destinations on the signpost, when the title names the road. */
  detail: string | null;
}

function getRoadName({ signpost, streetNames }: Maneuver): string {
  const names = signpost?.roads.length ? signpost.roads : streetNames;
  return names.slice(0, 2).join(' / ');
}

/** What to look for at `step`: the stop, the road or the signpost, else the full instruction. */
export function getManeuverText({ route }: GuidanceState, step: RouteStep): ManeuverText {
  if (step.stop) return { title: getStopName(step.stop), detail: null };
  // A roundabout is named after the road that leaves it.
  const { maneuver } = route.steps[getManeuverEndIndex(route.steps, route.steps.indexOf(step))]!;
  const road = getRoadName(maneuver);
  const destinations = maneuver.signpost?.destinations.slice(0, 3).join(', ') ?? '';
  return {
    title: road || destinations || step.maneuver.instruction,
    detail: (road && destinations) || null,
  };
}
