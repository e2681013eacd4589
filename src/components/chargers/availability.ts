import type { ChargerPin, Connector } from '@/api/chargers';
import { i18n } from '@/i18n';
import type { ColorName } from '@/theme';

export type Availability = Pick<
  ChargerPin,
  'pointCount' | 'availableCount' | 'isOutOfOrder' | 'statusExpiresAt'
>;

export interface ConnectorGroup extends Availability, Pick<Connector, 'plugType' | 'powerKw'> {}

export type AvailabilityState = 'available' | 'occupied' | 'outOfOrder' | 'unknown';

const stateColors: Record<AvailabilityState, ColorName> = {
  available: 'priceLow',
  occupied: 'priceMid',
  outOfOrder: 'error',
  unknown: 'secondary',
};

/** A cached response can outlive its statuses, which are then unknown. */
export function getAvailabilityState(availability: Availability, now: number): AvailabilityState {
  const { availableCount, isOutOfOrder, statusExpiresAt } = availability;
  if (availableCount === null || !statusExpiresAt || Date.parse(statusExpiresAt) < now) {
    return 'unknown';
  }
  if (isOutOfOrder) return 'outOfOrder';
  return availableCount > 0 ? 'available' : 'occupied';
}

/** "3 of 4 free", "Out of order", or the number of points while their status is unknown. */
export function describeAvailability(
  availability: Availability,
  now: number,
): { label: string; color: ColorName } {
  const { pointCount, availableCount } = availability;
  const state = getAvailabilityState(availability, now);
  const color = stateColors[state];
  if (state === 'outOfOrder') return { label: i18n.t('chargers:status.outOfOrder'), color };
  if (state !== 'unknown') {
    return { label: i18n.t('chargers:status.free', { availableCount, pointCount }), color };
  }
  const label =
    pointCount > 0
      ? i18n.t('chargers:pointCount', { count: pointCount })
      : i18n.t('chargers:status.unknown');
  return { label, color };
}

/** Joins the API's entries, which are split by status, into one per plug type and power. */
export function groupConnectors(
  connectors: Connector[],
  statusExpiresAt: string | null,
): ConnectorGroup[] {
  const isSameKind = (first: Connector, second: Connector) =>
    first.plugType === second.plugType && first.powerKw === second.powerKw;

  return connectors
    .filter((connector) => connector === connectors.find((other) => isSameKind(connector, other)))
    .map((connector) => {
      const countPoints = (status?: Connector['status']) =>
        connectors
          .filter((other) => isSameKind(connector, other) && (!status || other.status === status))
          .reduce((sum, { quantity }) => sum + quantity, 0);
      const availableCount = countPoints('AVAILABLE');
      return {
        plugType: connector.plugType,
        powerKw: connector.powerKw,
        pointCount: countPoints(),
        availableCount: availableCount === 0 && countPoints('UNKNOWN') > 0 ? null : availableCount,
        isOutOfOrder: countPoints('OUT_OF_ORDER') === countPoints(),
        statusExpiresAt,
      };
    });
}
