"""Applies the current traffic to the routes of one request."""

from collections.abc import Sequence
from datetime import datetime

import numpy as np
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from wayfill.dependencies import open_connection
from wayfill.routing.geometry import FloatArray
from wayfill.routing.route import Route
from wayfill.routing.traffic.effects import TrafficEffects, build_empty_effects, compute_effects
from wayfill.routing.traffic.matching import TrackMatcher
from wayfill.routing.traffic.projection import SegmentGrid
from wayfill.routing.traffic.reports import has_reports_in_bounds, load_reports
from wayfill.routing.traffic.tracks import Track, TrackKey, complete_sparse_tracks, list_tracks

# Most routes stay this close to the bounding box of their stops.
STOP_BOUNDS_MARGIN_DEGREES = 0.25


class TrafficAssessor:
    def __init__(self, now: datetime) -> None:
        self._now = now
        # The road behind each sparse line. A later route can pass the same vertices on another
        # road, or join this road far from the line.
        self._completed_tracks: dict[TrackKey, Track] = {}
        self._has_checked_bounds = False
        self._empty_bounds: FloatArray | None = None

    async def check_stop_bounds(self, database: AsyncEngine, stops: FloatArray) -> None:
        """Find out, once, whether the area around `stops` has any reports.

        It needs no route, so it can run during the first search of the engine.
        """
        if self._has_checked_bounds:
            return
        self._has_checked_bounds = True
        margin = STOP_BOUNDS_MARGIN_DEGREES
        bounds = np.array([stops.min(axis=0) - margin, stops.max(axis=0) + margin])
        async with open_connection(database) as connection:
            if not await has_reports_in_bounds(connection, bounds, self._now):
                self._empty_bounds = bounds

    def may_have_reports(self, route: Route) -> bool:
        if self._empty_bounds is None:
            return True
        south_west, north_east = self._empty_bounds
        return bool(((route.coordinates < south_west) | (route.coordinates > north_east)).any())

    async def assess_routes(
        self, connection: AsyncConnection, routes: Sequence[Route], progress_m: float = 0
    ) -> list[TrafficEffects]:
        reports = await load_reports(connection, routes, self._now)
        tracks_by_key = {track.key: track for track in list_tracks(reports)} if reports else {}
        tracks = list((tracks_by_key | self._completed_tracks).values())
        if not tracks:
            return [build_empty_effects(route) for route in routes]
        grids = [SegmentGrid(route) for route in routes]
        self._completed_tracks |= complete_sparse_tracks(tracks, grids)
        matcher = TrackMatcher([self._completed_tracks.get(track.key, track) for track in tracks])
        return [
            compute_effects(grid.route, matcher.find_overlaps(grid), self._now, progress_m)
            for grid in grids
        ]
