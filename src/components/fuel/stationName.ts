import type { FuelStation } from '@/api/fuel';
import { i18n } from '@/i18n';

export function getStationName({ name, operator }: Pick<FuelStation, 'name' | 'operator'>): string {
  return name ?? operator ?? i18n.t('fuel:station');
}
