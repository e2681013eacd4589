"""The errors of route calculation. `parameter` names the offending stop as `stops.INDEX`."""

from http import HTTPStatus

from wayfill.errors import ApiError


class StopError(ApiError):
    def __init__(self, code: str, stop_index: int, reason: str) -> None:
        parameter = f"stops.{stop_index}"
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY, code, f"{parameter}: {reason}", parameter=parameter
        )


class IdenticalStopsError(StopError):
    def __init__(self, stop_index: int) -> None:
        super().__init__("IDENTICAL_STOPS", stop_index, "same position as the previous stop")


class StopFarFromRoadError(StopError):
    def __init__(self, stop_index: int, distance_m: float) -> None:
        reason = f"the nearest road that the vehicle may use is {distance_m:.0f} m away"
        super().__init__("STOP_FAR_FROM_ROAD", stop_index, reason)


class RegionNotCoveredError(StopError):
    def __init__(self, stop_index: int) -> None:
        super().__init__("REGION_NOT_COVERED", stop_index, "no routing tiles at this position")


class NoRouteError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "NO_ROUTE", "No road connects the stops")


class RouteTooLongError(ApiError):
    def __init__(self) -> None:
        message = "The stops exceed the routing engine's distance limit for this profile"
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "ROUTE_TOO_LONG", message)


class EngineUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "The routing engine is unavailable"
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "ROUTING_UNAVAILABLE", message)


class EngineTimeoutError(ApiError):
    def __init__(self, timeout_s: float) -> None:
        message = f"The routing engine did not answer within {timeout_s:g} s"
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "ROUTING_TIMEOUT", message)
