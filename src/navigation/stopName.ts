import type { Stop } from '@/guidance/route';
import { i18n } from '@/i18n';

export function getStopName(stop: Stop): string {
  return stop.label || i18n.t('unnamedStop', { ns: 'navigation' });
}
