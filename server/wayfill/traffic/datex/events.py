"""Decides what a situation record reports, and whether it closes the road to cars."""

from wayfill.feeds.readers.xml import XmlElement
from wayfill.traffic.datex.elements import find_elements, find_text, find_texts, get_type_name
from wayfill.traffic.vocabulary import IncidentEvent

ROAD_CLOSURES = {"roadClosed", "carriagewayClosures", "closedPermanentlyForTheWinter"}
RAMP_CLOSURES = {"doNotUseEntry", "doNotUseExit"}
BLOCKING_CONSTRICTIONS = {"roadBlocked", "carriagewayBlocked"}
CAR_VEHICLE_TYPES = {"anyVehicle", "car", "passengerCar"}
JAM_EVENTS = {
    "stationaryTraffic": IncidentEvent.STATIONARY_TRAFFIC,
    "queuingTraffic": IncidentEvent.QUEUING_TRAFFIC,
    "slowTraffic": IncidentEvent.SLOW_TRAFFIC,
    "heavyTraffic": IncidentEvent.HEAVY_TRAFFIC,
}
RECORD_EVENTS = {
    "Accident": IncidentEvent.ACCIDENT,
    "AbnormalTraffic": IncidentEvent.SLOW_TRAFFIC,
    "MaintenanceWorks": IncidentEvent.ROADWORKS,
    "ConstructionWorks": IncidentEvent.ROADWORKS,
    "VehicleObstruction": IncidentEvent.VEHICLE_ON_ROAD,
    "GeneralObstruction": IncidentEvent.OBSTRUCTION,
    "AnimalPresenceObstruction": IncidentEvent.OBSTRUCTION,
    "EnvironmentalObstruction": IncidentEvent.OBSTRUCTION,
    "InfrastructureDamageObstruction": IncidentEvent.ROAD_CONDITION,
    "NonWeatherRelatedRoadConditions": IncidentEvent.ROAD_CONDITION,
    "WeatherRelatedRoadConditions": IncidentEvent.WEATHER,
    "PoorEnvironmentConditions": IncidentEvent.WEATHER,
    "WinterDrivingManagement": IncidentEvent.WEATHER,
    "PublicEvent": IncidentEvent.PUBLIC_EVENT,
}
CAUSE_EVENTS = {
    "accident": IncidentEvent.ACCIDENT,
    "abnormalTraffic": IncidentEvent.SLOW_TRAFFIC,
    "congestion": IncidentEvent.SLOW_TRAFFIC,
    "roadMaintenance": IncidentEvent.ROADWORKS,
    "constructionWork": IncidentEvent.ROADWORKS,
    "vehicleObstruction": IncidentEvent.VEHICLE_ON_ROAD,
    "obstruction": IncidentEvent.OBSTRUCTION,
    "environmentalObstruction": IncidentEvent.OBSTRUCTION,
    "infrastructureDamageObstruction": IncidentEvent.ROAD_CONDITION,
    "poorEnvironment": IncidentEvent.WEATHER,
    "poorWeather": IncidentEvent.WEATHER,
    "publicEvent": IncidentEvent.PUBLIC_EVENT,
}
MEASURE_EVENTS = {
    "laneClosures": IncidentEvent.LANE_CLOSED,
    "weightRestrictionInOperation": IncidentEvent.VEHICLE_RESTRICTION,
    "heightRestrictionInOperation": IncidentEvent.VEHICLE_RESTRICTION,
    "SpeedManagement": IncidentEvent.SPEED_LIMIT,
    "ReroutingManagement": IncidentEvent.DIVERSION,
}


def read_measure(record: XmlElement) -> str:
    """Return the operator's measure, or the record's type if it names none."""
    measure = find_text(record, "roadOrCarriagewayOrLaneManagementType", "reroutingManagementType")
    return measure or get_type_name(record)


def classify_record(record: XmlElement, *, is_ramp: bool) -> IncidentEvent:
    measure, type_name = read_measure(record), get_type_name(record)
    if measure in ROAD_CLOSURES | RAMP_CLOSURES:
        if not _applies_to_cars(record):
            return IncidentEvent.VEHICLE_RESTRICTION
        if not _applies_to_all_lanes(record):
            return IncidentEvent.LANE_CLOSED
        return IncidentEvent.RAMP_CLOSED if is_ramp else IncidentEvent.ROAD_CLOSED
    event = RECORD_EVENTS.get(type_name) or CAUSE_EVENTS.get(find_text(record, "causeType") or "")
    if event is IncidentEvent.SLOW_TRAFFIC:
        return JAM_EVENTS.get(find_text(record, "abnormalTrafficType") or "", event)
    measure_event = MEASURE_EVENTS.get(measure) or MEASURE_EVENTS.get(type_name)
    return event or measure_event or IncidentEvent.OTHER


def is_road_blocked(record: XmlElement, event: IncidentEvent) -> bool:
    if find_text(record, "probabilityOfOccurrence") == "riskOf":
        return False
    if event in (IncidentEvent.ROAD_CLOSED, IncidentEvent.RAMP_CLOSED):
        return True
    is_constricted = find_text(record, "trafficConstrictionType") in BLOCKING_CONSTRICTIONS
    return is_constricted and _applies_to_cars(record) and _applies_to_all_lanes(record)


def _applies_to_cars(record: XmlElement) -> bool:
    groups = find_elements(record, "forVehiclesWithCharacteristicsOf")
    return not groups or any(
        not find_texts(group, "comparisonOperator", "vehicleUsage", "loadType")
        and not CAR_VEHICLE_TYPES.isdisjoint(find_texts(group, "vehicleType"))
        for group in groups
    )


def _applies_to_all_lanes(record: XmlElement) -> bool:
    if (open_lane_count := find_text(record, "numberOfOperationalLanes")) is not None:
        return open_lane_count == "0"
    lanes = find_texts(record, "lane", "laneUsage")
    return not lanes or "allLanesCompleteCarriageway" in lanes
