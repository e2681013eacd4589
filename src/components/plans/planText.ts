import type { Schemas } from '@/api/client';
import { i18n } from '@/i18n';
import type { VehicleProfile } from '@/services/routing';
import type { PlanKind } from '@/store/planSettingsStore';
import type { Formatters } from '@/utils/formatters';

/** A smaller saving is within the rounding of the amounts. */
const MIN_NOTED_SAVING = 0.1;
const MIN_NOTED_DETOUR_S = 30;

/** A stale price may have risen, so no saving is claimed for a purchase at one. */
export function canClaimSaving(saving: number, purchases: { isPriceStale: boolean }[]): boolean {
  return saving >= MIN_NOTED_SAVING && !purchases.some(({ isPriceStale }) => isPriceStale);
}

export function getStationName({
  name,
  operator,
}: Pick<Schemas['StationAlongRoute'], 'name' | 'operator'>): string {
  return name ?? operator ?? i18n.t('routing:stations.unnamed');
}

export function formatPercent(percent: number): string {
  return i18n.t('plans:percent', { percent });
}

/** In the unit of the pump. Litres are spelled out, because "21 l" looks like 211. */
export function formatFuelAmount(
  amount: number,
  fuelType: VehicleProfile['fuelType'],
  formatters: Formatters,
): string {
  const value = formatters.formatNumber(amount);
  const count = Math.round(amount * 10) / 10;
  return fuelType === 'CNG' ? `${value}\u00A0kg` : i18n.t('plans:litres', { count, value });
}

export function describeDetour(detourS: number, { formatDuration }: Formatters): string {
  return detourS < MIN_NOTED_DETOUR_S
    ? i18n.t('plans:noDetour')
    : i18n.t('plans:detour', { duration: formatDuration(detourS) });
}

/** Names the stretch that the vehicle cannot cover, and how far it gets. */
export function describeGap(
  { fromStation, toStation, fromM, toM, rangeM }: Schemas['PlanGap'],
  kind: PlanKind,
  { formatDistance }: Formatters,
): string {
  return i18n.t(`plans:${kind}.gap`, {
    from: fromStation ? getStationName(fromStation) : i18n.t('plans:gap.start'),
    to: toStation ? getStationName(toStation) : i18n.t('plans:gap.destination'),
    distance: formatDistance(toM - fromM),
    range: formatDistance(rangeM),
  });
}
