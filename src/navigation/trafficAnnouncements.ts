import type { RouteOffer } from '@/guidance/fasterRoute';
import { roundSpokenDistance } from '@/guidance/roundDistance';
import type { RouteIncident } from '@/guidance/traffic';
import { getFormatters } from '@/hooks/useFormatters';
import { i18n } from '@/i18n';

const t = i18n.getFixedT(null, 'traffic');

export function describeIncident({ title, delayS }: RouteIncident, distanceM: number): string {
  const formatters = getFormatters();
  const { value, unit } = roundSpokenDistance(distanceM, formatters.units);
  const warning = t(`speech.in.${unit}`, {
    count: value,
    distance: formatters.formatNumber(value),
    title,
  });
  const delayMinutes = Math.round((delayS ?? 0) / 60);
  return delayMinutes > 0 ? `${warning} ${t('speech.delay', { count: delayMinutes })}` : warning;
}

export function describeOffer({ avoidsClosure, savingS }: RouteOffer): string {
  return avoidsClosure
    ? t('speech.detour')
    : t('speech.fasterRoute', { minutes: Math.round(savingS / 60) });
}
