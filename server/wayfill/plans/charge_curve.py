"""How long charging takes. The curve is a generic assumption, not a vehicle's measured one."""

import numpy as np

from wayfill.chargers.filters import ChargerFilters
from wayfill.chargers.vocabulary import PlugType
from wayfill.routing.geometry import FloatArray

SECONDS_PER_HOUR = 3600
CURVE_LEVELS = (0.0, 0.4, 0.8, 1.0)
CURVE_POWER_SHARES = (1.0, 1.0, 0.4, 0.1)
CHARGING_EFFICIENCY = 0.92
ON_BOARD_CHARGER_KW = 11.0


def compute_charging_times_s(
    levels: FloatArray, battery_kwh: float, vehicle_power_kw: float, station_power_kw: float
) -> FloatArray:
    """Return the time from `levels[0]` to each of `levels`, ascending shares of the battery."""
    midpoints = (levels[:-1] + levels[1:]) / 2
    accepted_kw = vehicle_power_kw * np.interp(midpoints, CURVE_LEVELS, CURVE_POWER_SHARES)
    # The taper limits fast charging; a battery accepts its on-board charger's power until full.
    accepted_kw = np.maximum(accepted_kw, min(vehicle_power_kw, ON_BOARD_CHARGER_KW))
    powers_kw = np.minimum(accepted_kw, station_power_kw) * CHARGING_EFFICIENCY
    durations_s = np.diff(levels) * battery_kwh / powers_kw * SECONDS_PER_HOUR
    return np.concatenate(([0.0], np.cumsum(durations_s)))


def list_usable_plugs(
    vehicle_plug: PlugType, vehicle_power_kw: float, filters: ChargerFilters
) -> dict[PlugType, float]:
    """Return the vehicle's highest power for each plug that fits it and passes `filters`."""
    powers_kw = {vehicle_plug: vehicle_power_kw}
    if vehicle_plug is PlugType.CCS:
        powers_kw[PlugType.TYPE_2] = min(vehicle_power_kw, ON_BOARD_CHARGER_KW)
    return {
        plug: power_kw
        for plug, power_kw in powers_kw.items()
        if not filters.plug_type or plug in filters.plug_type
    }
