"""The speed-dependent energy model behind the ECO label.

Energy per kilometre is `standing / v + 1 + (v / drag_speed) ** 2`: a load that is constant in time,
rolling resistance, and air drag. It is normalised to 1 on a mixed cycle.
"""

from dataclasses import dataclass

import numpy as np

from wayfill.routing.geometry import FloatArray
from wayfill.routing.route import Route
from wayfill.routing.schemas.request import VehicleProfile, VehicleType
from wayfill.routing.vehicle import is_motorised

MIXED_CYCLE_SPEEDS_KMH = np.array([30.0, 70.0, 110.0])
MIN_SPEED_KMH = 5
MAX_SPEED_KMH = 160
KMH_PER_METRE_PER_SECOND = 3.6
LARGE_VEHICLE_DRAG_SPEED_FACTOR = 0.8


@dataclass(frozen=True)
class EnergyModel:
    """Both fields are the speeds at which that term equals the rolling resistance."""

    standing_speed_kmh: float
    drag_speed_kmh: float

    def compute_factors(self, speeds_kmh: FloatArray) -> FloatArray:
        """Return the consumption at each speed, relative to the rated consumption."""
        rated_load = float(self._compute_loads(MIXED_CYCLE_SPEEDS_KMH).mean())
        return self._compute_loads(speeds_kmh) / rated_load

    def _compute_loads(self, speeds_kmh: FloatArray) -> FloatArray:
        return self.standing_speed_kmh / speeds_kmh + 1 + (speeds_kmh / self.drag_speed_kmh) ** 2


COMBUSTION_MODEL = EnergyModel(standing_speed_kmh=60, drag_speed_kmh=95)
ELECTRIC_MODEL = EnergyModel(standing_speed_kmh=12, drag_speed_kmh=80)


def get_energy_model(profile: VehicleProfile) -> EnergyModel:
    model = ELECTRIC_MODEL if profile.fuel_type == "ELECTRIC" else COMBUSTION_MODEL
    if profile.type in (VehicleType.TRAILER, VehicleType.MOTORHOME):
        drag_speed_kmh = model.drag_speed_kmh * LARGE_VEHICLE_DRAG_SPEED_FACTOR
        return EnergyModel(model.standing_speed_kmh, drag_speed_kmh)
    return model


def compute_segment_energies(route: Route, profile: VehicleProfile) -> FloatArray:
    """Return each segment's energy use as the metres that take as much at rated consumption."""
    if not is_motorised(profile):
        return route.segment_lengths_m
    speeds_mps = route.segment_lengths_m / np.maximum(route.segment_durations_s, 1e-6)
    speeds_kmh = np.clip(speeds_mps * KMH_PER_METRE_PER_SECOND, MIN_SPEED_KMH, MAX_SPEED_KMH)
    factors = get_energy_model(profile).compute_factors(speeds_kmh)
    # A ship's speed says nothing about the vehicle on it, and its crossing is not free of energy.
    return route.segment_lengths_m * np.where(route.ferry_mask, 1, factors)


def compute_rated_amount(distance_m: float, consumption_per_100: float) -> float:
    """Return the litres, kilograms or kWh that `distance_m` takes at the rated consumption."""
    return distance_m / 100_000 * consumption_per_100
