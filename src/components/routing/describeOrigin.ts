import { i18n } from '@/i18n';
import type { RouteRequest } from '@/services/routing';

/** "2 stops · From Konstanz", the line under a route's destination. */
export function describeOrigin({ stops }: RouteRequest): string {
  const start = i18n.t('routing:planner.from', { start: stops[0]?.label });
  const count = stops.length - 2;
  return count > 0 ? `${i18n.t('routing:planner.stopCount', { count })} · ${start}` : start;
}
