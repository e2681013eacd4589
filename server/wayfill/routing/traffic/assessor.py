"""Applies the current traffic to the routes of one request."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.routing.route import Route
from wayfill.routing.traffic.effects import TrafficEffects, build_empty_effects, compute_effects
from wayfill.routing.traffic.matching import TrackMatcher
from wayfill.routing.traffic.reports import load_reports
from wayfill.routing.traffic.tracks import Track, complete_sparse_tracks, list_tracks


@dataclass(frozen=True)
class TrafficAssessor:
    """Remembers the road behind each sparse line, because its detour passes the same vertices."""

    now: datetime
    _known_tracks: dict[object, Track] = field(default_factory=dict)

    async def assess_routes(
        self, connection: AsyncConnection, routes: Sequence[Route], progress_m: float = 0
    ) -> list[TrafficEffects]:
        reports = await load_reports(connection, routes, self.now)
        if not reports:
            return [build_empty_effects(route) for route in routes]
        tracks = [self._known_tracks.get(track.key, track) for track in list_tracks(reports)]
        tracks = complete_sparse_tracks(tracks, routes)
        self._known_tracks.update((track.key, track) for track in tracks)
        matcher = TrackMatcher(tracks)
        return [
            compute_effects(route, matcher.find_overlaps(route), self.now, progress_m)
            for route in routes
        ]
