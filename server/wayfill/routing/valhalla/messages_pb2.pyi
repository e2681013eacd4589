from google.protobuf.internal import containers as _containers
from google.protobuf.internal import enum_type_wrapper as _enum_type_wrapper
from google.protobuf import descriptor as _descriptor
from google.protobuf import message as _message
from collections.abc import Iterable as _Iterable, Mapping as _Mapping
from typing import ClassVar as _ClassVar, Optional as _Optional, Union as _Union

DESCRIPTOR: _descriptor.FileDescriptor

class CostingType(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
    __slots__ = ()
    NO_COSTING: _ClassVar[CostingType]
    BICYCLE: _ClassVar[CostingType]
    PEDESTRIAN: _ClassVar[CostingType]
    MOTORCYCLE: _ClassVar[CostingType]
    AUTO: _ClassVar[CostingType]

class RoadClass(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
    __slots__ = ()
    MOTORWAY: _ClassVar[RoadClass]
    TRUNK: _ClassVar[RoadClass]
    PRIMARY: _ClassVar[RoadClass]
    SECONDARY: _ClassVar[RoadClass]
    TERTIARY: _ClassVar[RoadClass]
    UNCLASSIFIED: _ClassVar[RoadClass]
    RESIDENTIAL: _ClassVar[RoadClass]
    SERVICE_OTHER: _ClassVar[RoadClass]

class Use(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
    __slots__ = ()
    ROAD: _ClassVar[Use]
    RAMP: _ClassVar[Use]
    FERRY: _ClassVar[Use]
    RAIL_FERRY: _ClassVar[Use]
NO_COSTING: CostingType
BICYCLE: CostingType
PEDESTRIAN: CostingType
MOTORCYCLE: CostingType
AUTO: CostingType
MOTORWAY: RoadClass
TRUNK: RoadClass
PRIMARY: RoadClass
SECONDARY: RoadClass
TERTIARY: RoadClass
UNCLASSIFIED: RoadClass
RESIDENTIAL: RoadClass
SERVICE_OTHER: RoadClass
ROAD: Use
RAMP: Use
FERRY: Use
RAIL_FERRY: Use

class Api(_message.Message):
    __slots__ = ("options", "trip", "directions", "info")
    OPTIONS_FIELD_NUMBER: _ClassVar[int]
    TRIP_FIELD_NUMBER: _ClassVar[int]
    DIRECTIONS_FIELD_NUMBER: _ClassVar[int]
    INFO_FIELD_NUMBER: _ClassVar[int]
    options: Options
    trip: Trip
    directions: Directions
    info: Info
    def __init__(self, options: _Optional[_Union[Options, _Mapping]] = ..., trip: _Optional[_Union[Trip, _Mapping]] = ..., directions: _Optional[_Union[Directions, _Mapping]] = ..., info: _Optional[_Union[Info, _Mapping]] = ...) -> None: ...

class Options(_message.Message):
    __slots__ = ("units", "language", "format", "costing_type", "costings", "locations", "exclude_locations", "alternates", "pbf_field_selector", "turn_lanes", "cost_factor_lines")
    class Units(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        KILOMETERS: _ClassVar[Options.Units]
        MILES: _ClassVar[Options.Units]
    KILOMETERS: Options.Units
    MILES: Options.Units
    class Format(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        JSON: _ClassVar[Options.Format]
        PBF: _ClassVar[Options.Format]
    JSON: Options.Format
    PBF: Options.Format
    class CostingsEntry(_message.Message):
        __slots__ = ("key", "value")
        KEY_FIELD_NUMBER: _ClassVar[int]
        VALUE_FIELD_NUMBER: _ClassVar[int]
        key: int
        value: Costing
        def __init__(self, key: _Optional[int] = ..., value: _Optional[_Union[Costing, _Mapping]] = ...) -> None: ...
    UNITS_FIELD_NUMBER: _ClassVar[int]
    LANGUAGE_FIELD_NUMBER: _ClassVar[int]
    FORMAT_FIELD_NUMBER: _ClassVar[int]
    COSTING_TYPE_FIELD_NUMBER: _ClassVar[int]
    COSTINGS_FIELD_NUMBER: _ClassVar[int]
    LOCATIONS_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_LOCATIONS_FIELD_NUMBER: _ClassVar[int]
    ALTERNATES_FIELD_NUMBER: _ClassVar[int]
    PBF_FIELD_SELECTOR_FIELD_NUMBER: _ClassVar[int]
    TURN_LANES_FIELD_NUMBER: _ClassVar[int]
    COST_FACTOR_LINES_FIELD_NUMBER: _ClassVar[int]
    units: Options.Units
    language: str
    format: Options.Format
    costing_type: CostingType
    costings: _containers.MessageMap[int, Costing]
    locations: _containers.RepeatedCompositeFieldContainer[Location]
    exclude_locations: _containers.RepeatedCompositeFieldContainer[Location]
    alternates: int
    pbf_field_selector: FieldSelector
    turn_lanes: bool
    cost_factor_lines: _containers.RepeatedCompositeFieldContainer[CostFactorLine]
    def __init__(self, units: _Optional[_Union[Options.Units, str]] = ..., language: _Optional[str] = ..., format: _Optional[_Union[Options.Format, str]] = ..., costing_type: _Optional[_Union[CostingType, str]] = ..., costings: _Optional[_Mapping[int, Costing]] = ..., locations: _Optional[_Iterable[_Union[Location, _Mapping]]] = ..., exclude_locations: _Optional[_Iterable[_Union[Location, _Mapping]]] = ..., alternates: _Optional[int] = ..., pbf_field_selector: _Optional[_Union[FieldSelector, _Mapping]] = ..., turn_lanes: _Optional[bool] = ..., cost_factor_lines: _Optional[_Iterable[_Union[CostFactorLine, _Mapping]]] = ...) -> None: ...

class FieldSelector(_message.Message):
    __slots__ = ("trip", "directions")
    TRIP_FIELD_NUMBER: _ClassVar[int]
    DIRECTIONS_FIELD_NUMBER: _ClassVar[int]
    trip: bool
    directions: bool
    def __init__(self, trip: _Optional[bool] = ..., directions: _Optional[bool] = ...) -> None: ...

class Costing(_message.Message):
    __slots__ = ("options", "type")
    OPTIONS_FIELD_NUMBER: _ClassVar[int]
    TYPE_FIELD_NUMBER: _ClassVar[int]
    options: CostingOptions
    type: CostingType
    def __init__(self, options: _Optional[_Union[CostingOptions, _Mapping]] = ..., type: _Optional[_Union[CostingType, str]] = ...) -> None: ...

class CostingOptions(_message.Message):
    __slots__ = ("use_ferry", "use_highways", "use_tolls", "top_speed", "weight", "height", "shortest", "use_distance", "exclude_tunnels", "exclude_tolls", "exclude_highways", "exclude_ferries")
    USE_FERRY_FIELD_NUMBER: _ClassVar[int]
    USE_HIGHWAYS_FIELD_NUMBER: _ClassVar[int]
    USE_TOLLS_FIELD_NUMBER: _ClassVar[int]
    TOP_SPEED_FIELD_NUMBER: _ClassVar[int]
    WEIGHT_FIELD_NUMBER: _ClassVar[int]
    HEIGHT_FIELD_NUMBER: _ClassVar[int]
    SHORTEST_FIELD_NUMBER: _ClassVar[int]
    USE_DISTANCE_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_TUNNELS_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_TOLLS_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_HIGHWAYS_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_FERRIES_FIELD_NUMBER: _ClassVar[int]
    use_ferry: float
    use_highways: float
    use_tolls: float
    top_speed: float
    weight: float
    height: float
    shortest: bool
    use_distance: float
    exclude_tunnels: bool
    exclude_tolls: bool
    exclude_highways: bool
    exclude_ferries: bool
    def __init__(self, use_ferry: _Optional[float] = ..., use_highways: _Optional[float] = ..., use_tolls: _Optional[float] = ..., top_speed: _Optional[float] = ..., weight: _Optional[float] = ..., height: _Optional[float] = ..., shortest: _Optional[bool] = ..., use_distance: _Optional[float] = ..., exclude_tunnels: _Optional[bool] = ..., exclude_tolls: _Optional[bool] = ..., exclude_highways: _Optional[bool] = ..., exclude_ferries: _Optional[bool] = ...) -> None: ...

class CostFactorLine(_message.Message):
    __slots__ = ("shape", "cost_factor")
    SHAPE_FIELD_NUMBER: _ClassVar[int]
    COST_FACTOR_FIELD_NUMBER: _ClassVar[int]
    shape: _containers.RepeatedCompositeFieldContainer[Location]
    cost_factor: float
    def __init__(self, shape: _Optional[_Iterable[_Union[Location, _Mapping]]] = ..., cost_factor: _Optional[float] = ...) -> None: ...

class LatLng(_message.Message):
    __slots__ = ("lat", "lng")
    LAT_FIELD_NUMBER: _ClassVar[int]
    LNG_FIELD_NUMBER: _ClassVar[int]
    lat: float
    lng: float
    def __init__(self, lat: _Optional[float] = ..., lng: _Optional[float] = ...) -> None: ...

class Location(_message.Message):
    __slots__ = ("ll", "heading", "name", "node_snap_tolerance", "minimum_reachability", "search_cutoff", "search_filter")
    LL_FIELD_NUMBER: _ClassVar[int]
    HEADING_FIELD_NUMBER: _ClassVar[int]
    NAME_FIELD_NUMBER: _ClassVar[int]
    NODE_SNAP_TOLERANCE_FIELD_NUMBER: _ClassVar[int]
    MINIMUM_REACHABILITY_FIELD_NUMBER: _ClassVar[int]
    SEARCH_CUTOFF_FIELD_NUMBER: _ClassVar[int]
    SEARCH_FILTER_FIELD_NUMBER: _ClassVar[int]
    ll: LatLng
    heading: int
    name: str
    node_snap_tolerance: int
    minimum_reachability: int
    search_cutoff: int
    search_filter: SearchFilter
    def __init__(self, ll: _Optional[_Union[LatLng, _Mapping]] = ..., heading: _Optional[int] = ..., name: _Optional[str] = ..., node_snap_tolerance: _Optional[int] = ..., minimum_reachability: _Optional[int] = ..., search_cutoff: _Optional[int] = ..., search_filter: _Optional[_Union[SearchFilter, _Mapping]] = ...) -> None: ...

class SearchFilter(_message.Message):
    __slots__ = ("max_road_class", "exclude_tunnel", "exclude_toll", "exclude_ferry", "exclude_restricted")
    MAX_ROAD_CLASS_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_TUNNEL_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_TOLL_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_FERRY_FIELD_NUMBER: _ClassVar[int]
    EXCLUDE_RESTRICTED_FIELD_NUMBER: _ClassVar[int]
    max_road_class: RoadClass
    exclude_tunnel: bool
    exclude_toll: bool
    exclude_ferry: bool
    exclude_restricted: bool
    def __init__(self, max_road_class: _Optional[_Union[RoadClass, str]] = ..., exclude_tunnel: _Optional[bool] = ..., exclude_toll: _Optional[bool] = ..., exclude_ferry: _Optional[bool] = ..., exclude_restricted: _Optional[bool] = ...) -> None: ...

class Info(_message.Message):
    __slots__ = ("errors",)
    class Error(_message.Message):
        __slots__ = ("description", "code")
        DESCRIPTION_FIELD_NUMBER: _ClassVar[int]
        CODE_FIELD_NUMBER: _ClassVar[int]
        description: str
        code: int
        def __init__(self, description: _Optional[str] = ..., code: _Optional[int] = ...) -> None: ...
    ERRORS_FIELD_NUMBER: _ClassVar[int]
    errors: _containers.RepeatedCompositeFieldContainer[Info.Error]
    def __init__(self, errors: _Optional[_Iterable[_Union[Info.Error, _Mapping]]] = ...) -> None: ...

class Trip(_message.Message):
    __slots__ = ("routes",)
    ROUTES_FIELD_NUMBER: _ClassVar[int]
    routes: _containers.RepeatedCompositeFieldContainer[TripRoute]
    def __init__(self, routes: _Optional[_Iterable[_Union[TripRoute, _Mapping]]] = ...) -> None: ...

class TripRoute(_message.Message):
    __slots__ = ("legs",)
    LEGS_FIELD_NUMBER: _ClassVar[int]
    legs: _containers.RepeatedCompositeFieldContainer[TripLeg]
    def __init__(self, legs: _Optional[_Iterable[_Union[TripLeg, _Mapping]]] = ...) -> None: ...

class TripLeg(_message.Message):
    __slots__ = ("node", "shape")
    NODE_FIELD_NUMBER: _ClassVar[int]
    SHAPE_FIELD_NUMBER: _ClassVar[int]
    node: _containers.RepeatedCompositeFieldContainer[Node]
    shape: str
    def __init__(self, node: _Optional[_Iterable[_Union[Node, _Mapping]]] = ..., shape: _Optional[str] = ...) -> None: ...

class Node(_message.Message):
    __slots__ = ("edge", "intersecting_edge", "cost")
    EDGE_FIELD_NUMBER: _ClassVar[int]
    INTERSECTING_EDGE_FIELD_NUMBER: _ClassVar[int]
    COST_FIELD_NUMBER: _ClassVar[int]
    edge: Edge
    intersecting_edge: _containers.RepeatedCompositeFieldContainer[IntersectingEdge]
    cost: PathCost
    def __init__(self, edge: _Optional[_Union[Edge, _Mapping]] = ..., intersecting_edge: _Optional[_Iterable[_Union[IntersectingEdge, _Mapping]]] = ..., cost: _Optional[_Union[PathCost, _Mapping]] = ...) -> None: ...

class PathCost(_message.Message):
    __slots__ = ("elapsed_cost",)
    class Cost(_message.Message):
        __slots__ = ("seconds",)
        SECONDS_FIELD_NUMBER: _ClassVar[int]
        seconds: float
        def __init__(self, seconds: _Optional[float] = ...) -> None: ...
    ELAPSED_COST_FIELD_NUMBER: _ClassVar[int]
    elapsed_cost: PathCost.Cost
    def __init__(self, elapsed_cost: _Optional[_Union[PathCost.Cost, _Mapping]] = ...) -> None: ...

class Edge(_message.Message):
    __slots__ = ("road_class", "begin_heading", "end_heading", "end_shape_index", "use", "toll", "tunnel", "bridge", "id", "way_id", "speed_limit", "turn_lanes")
    ROAD_CLASS_FIELD_NUMBER: _ClassVar[int]
    BEGIN_HEADING_FIELD_NUMBER: _ClassVar[int]
    END_HEADING_FIELD_NUMBER: _ClassVar[int]
    END_SHAPE_INDEX_FIELD_NUMBER: _ClassVar[int]
    USE_FIELD_NUMBER: _ClassVar[int]
    TOLL_FIELD_NUMBER: _ClassVar[int]
    TUNNEL_FIELD_NUMBER: _ClassVar[int]
    BRIDGE_FIELD_NUMBER: _ClassVar[int]
    ID_FIELD_NUMBER: _ClassVar[int]
    WAY_ID_FIELD_NUMBER: _ClassVar[int]
    SPEED_LIMIT_FIELD_NUMBER: _ClassVar[int]
    TURN_LANES_FIELD_NUMBER: _ClassVar[int]
    road_class: RoadClass
    begin_heading: int
    end_heading: int
    end_shape_index: int
    use: Use
    toll: bool
    tunnel: bool
    bridge: bool
    id: int
    way_id: int
    speed_limit: int
    turn_lanes: _containers.RepeatedCompositeFieldContainer[TurnLane]
    def __init__(self, road_class: _Optional[_Union[RoadClass, str]] = ..., begin_heading: _Optional[int] = ..., end_heading: _Optional[int] = ..., end_shape_index: _Optional[int] = ..., use: _Optional[_Union[Use, str]] = ..., toll: _Optional[bool] = ..., tunnel: _Optional[bool] = ..., bridge: _Optional[bool] = ..., id: _Optional[int] = ..., way_id: _Optional[int] = ..., speed_limit: _Optional[int] = ..., turn_lanes: _Optional[_Iterable[_Union[TurnLane, _Mapping]]] = ...) -> None: ...

class IntersectingEdge(_message.Message):
    __slots__ = ("driveability",)
    class Traversability(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        NONE: _ClassVar[IntersectingEdge.Traversability]
        FORWARD: _ClassVar[IntersectingEdge.Traversability]
        BACKWARD: _ClassVar[IntersectingEdge.Traversability]
        BOTH: _ClassVar[IntersectingEdge.Traversability]
    NONE: IntersectingEdge.Traversability
    FORWARD: IntersectingEdge.Traversability
    BACKWARD: IntersectingEdge.Traversability
    BOTH: IntersectingEdge.Traversability
    DRIVEABILITY_FIELD_NUMBER: _ClassVar[int]
    driveability: IntersectingEdge.Traversability
    def __init__(self, driveability: _Optional[_Union[IntersectingEdge.Traversability, str]] = ...) -> None: ...

class TurnLane(_message.Message):
    __slots__ = ("directions_mask", "state", "active_direction")
    class State(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        INVALID: _ClassVar[TurnLane.State]
        VALID: _ClassVar[TurnLane.State]
        ACTIVE: _ClassVar[TurnLane.State]
    INVALID: TurnLane.State
    VALID: TurnLane.State
    ACTIVE: TurnLane.State
    DIRECTIONS_MASK_FIELD_NUMBER: _ClassVar[int]
    STATE_FIELD_NUMBER: _ClassVar[int]
    ACTIVE_DIRECTION_FIELD_NUMBER: _ClassVar[int]
    directions_mask: int
    state: TurnLane.State
    active_direction: int
    def __init__(self, directions_mask: _Optional[int] = ..., state: _Optional[_Union[TurnLane.State, str]] = ..., active_direction: _Optional[int] = ...) -> None: ...

class Directions(_message.Message):
    __slots__ = ("routes",)
    ROUTES_FIELD_NUMBER: _ClassVar[int]
    routes: _containers.RepeatedCompositeFieldContainer[DirectionsRoute]
    def __init__(self, routes: _Optional[_Iterable[_Union[DirectionsRoute, _Mapping]]] = ...) -> None: ...

class DirectionsRoute(_message.Message):
    __slots__ = ("legs",)
    LEGS_FIELD_NUMBER: _ClassVar[int]
    legs: _containers.RepeatedCompositeFieldContainer[DirectionsLeg]
    def __init__(self, legs: _Optional[_Iterable[_Union[DirectionsLeg, _Mapping]]] = ...) -> None: ...

class DirectionsLeg(_message.Message):
    __slots__ = ("maneuver",)
    MANEUVER_FIELD_NUMBER: _ClassVar[int]
    maneuver: _containers.RepeatedCompositeFieldContainer[Maneuver]
    def __init__(self, maneuver: _Optional[_Iterable[_Union[Maneuver, _Mapping]]] = ...) -> None: ...

class Maneuver(_message.Message):
    __slots__ = ("type", "text_instruction", "street_name", "begin_shape_index", "end_shape_index", "verbal_transition_alert_instruction", "verbal_pre_transition_instruction", "verbal_post_transition_instruction", "begin_street_name", "sign", "roundabout_exit_count", "verbal_multi_cue", "begin_path_index", "end_path_index")
    TYPE_FIELD_NUMBER: _ClassVar[int]
    TEXT_INSTRUCTION_FIELD_NUMBER: _ClassVar[int]
    STREET_NAME_FIELD_NUMBER: _ClassVar[int]
    BEGIN_SHAPE_INDEX_FIELD_NUMBER: _ClassVar[int]
    END_SHAPE_INDEX_FIELD_NUMBER: _ClassVar[int]
    VERBAL_TRANSITION_ALERT_INSTRUCTION_FIELD_NUMBER: _ClassVar[int]
    VERBAL_PRE_TRANSITION_INSTRUCTION_FIELD_NUMBER: _ClassVar[int]
    VERBAL_POST_TRANSITION_INSTRUCTION_FIELD_NUMBER: _ClassVar[int]
    BEGIN_STREET_NAME_FIELD_NUMBER: _ClassVar[int]
    SIGN_FIELD_NUMBER: _ClassVar[int]
    ROUNDABOUT_EXIT_COUNT_FIELD_NUMBER: _ClassVar[int]
    VERBAL_MULTI_CUE_FIELD_NUMBER: _ClassVar[int]
    BEGIN_PATH_INDEX_FIELD_NUMBER: _ClassVar[int]
    END_PATH_INDEX_FIELD_NUMBER: _ClassVar[int]
    type: int
    text_instruction: str
    street_name: _containers.RepeatedCompositeFieldContainer[Text]
    begin_shape_index: int
    end_shape_index: int
    verbal_transition_alert_instruction: str
    verbal_pre_transition_instruction: str
    verbal_post_transition_instruction: str
    begin_street_name: _containers.RepeatedCompositeFieldContainer[Text]
    sign: Sign
    roundabout_exit_count: int
    verbal_multi_cue: bool
    begin_path_index: int
    end_path_index: int
    def __init__(self, type: _Optional[int] = ..., text_instruction: _Optional[str] = ..., street_name: _Optional[_Iterable[_Union[Text, _Mapping]]] = ..., begin_shape_index: _Optional[int] = ..., end_shape_index: _Optional[int] = ..., verbal_transition_alert_instruction: _Optional[str] = ..., verbal_pre_transition_instruction: _Optional[str] = ..., verbal_post_transition_instruction: _Optional[str] = ..., begin_street_name: _Optional[_Iterable[_Union[Text, _Mapping]]] = ..., sign: _Optional[_Union[Sign, _Mapping]] = ..., roundabout_exit_count: _Optional[int] = ..., verbal_multi_cue: _Optional[bool] = ..., begin_path_index: _Optional[int] = ..., end_path_index: _Optional[int] = ...) -> None: ...

class Sign(_message.Message):
    __slots__ = ("exit_numbers", "exit_onto_streets", "exit_toward_locations", "guide_onto_streets", "guide_toward_locations")
    EXIT_NUMBERS_FIELD_NUMBER: _ClassVar[int]
    EXIT_ONTO_STREETS_FIELD_NUMBER: _ClassVar[int]
    EXIT_TOWARD_LOCATIONS_FIELD_NUMBER: _ClassVar[int]
    GUIDE_ONTO_STREETS_FIELD_NUMBER: _ClassVar[int]
    GUIDE_TOWARD_LOCATIONS_FIELD_NUMBER: _ClassVar[int]
    exit_numbers: _containers.RepeatedCompositeFieldContainer[Text]
    exit_onto_streets: _containers.RepeatedCompositeFieldContainer[Text]
    exit_toward_locations: _containers.RepeatedCompositeFieldContainer[Text]
    guide_onto_streets: _containers.RepeatedCompositeFieldContainer[Text]
    guide_toward_locations: _containers.RepeatedCompositeFieldContainer[Text]
    def __init__(self, exit_numbers: _Optional[_Iterable[_Union[Text, _Mapping]]] = ..., exit_onto_streets: _Optional[_Iterable[_Union[Text, _Mapping]]] = ..., exit_toward_locations: _Optional[_Iterable[_Union[Text, _Mapping]]] = ..., guide_onto_streets: _Optional[_Iterable[_Union[Text, _Mapping]]] = ..., guide_toward_locations: _Optional[_Iterable[_Union[Text, _Mapping]]] = ...) -> None: ...

class Text(_message.Message):
    __slots__ = ("value",)
    VALUE_FIELD_NUMBER: _ClassVar[int]
    value: str
    def __init__(self, value: _Optional[str] = ...) -> None: ...
