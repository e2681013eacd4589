"""What each vehicle profile means for routing and tolls."""

from wayfill.routing.schemas.request import VehicleProfile, VehicleType
from wayfill.routing.schemas.response import VehicleDimensions
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.tolls.tariffs import VehicleClass

LARGE_VEHICLE_TOP_SPEED_KMH = 80
ASSUMED_HEIGHTS_M = {VehicleType.TRAILER: 2.6, VehicleType.MOTORHOME: 3.2}
ASSUMED_WEIGHT_T = 3.5
MAX_LIGHT_VEHICLE_WEIGHT_T = 3.5

COSTINGS = {
    VehicleType.CAR: messages.AUTO,
    VehicleType.TRAILER: messages.AUTO,
    VehicleType.MOTORHOME: messages.AUTO,
    VehicleType.MOTORCYCLE: messages.MOTORCYCLE,
    VehicleType.BICYCLE: messages.BICYCLE,
    VehicleType.PEDESTRIAN: messages.PEDESTRIAN,
}


def is_motorised(profile: VehicleProfile) -> bool:
    return profile.type not in (VehicleType.BICYCLE, VehicleType.PEDESTRIAN)


def get_dimensions(profile: VehicleProfile) -> VehicleDimensions | None:
    """Return the entered or assumed dimensions of a trailer or motorhome."""
    if profile.type not in ASSUMED_HEIGHTS_M:
        return None
    return VehicleDimensions(
        height_m=profile.height_m or ASSUMED_HEIGHTS_M[profile.type],
        weight_t=profile.weight_t or ASSUMED_WEIGHT_T,
        is_height_assumed=profile.height_m is None,
        is_weight_assumed=profile.weight_t is None,
    )


def get_toll_class(profile: VehicleProfile) -> VehicleClass | None:
    """Return the class that tariffs apply to, or None for a profile that pays no tolls."""
    if not is_motorised(profile):
        return None
    # The weight of a car with trailer is the combination's, whereas tariffs go by the car's.
    is_heavy = (profile.weight_t or 0) > MAX_LIGHT_VEHICLE_WEIGHT_T
    if is_heavy and profile.type in (VehicleType.CAR, VehicleType.MOTORHOME):
        return VehicleClass.HEAVY
    return VehicleClass(profile.type.value)
