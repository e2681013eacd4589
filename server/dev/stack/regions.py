"""The map data that the stack runs on: the demo region, or a real extract."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sqlalchemy import Connection

from dev.demo.extract import build_demo_extract
from dev.demo.steps import INITIAL_STEPS, PERIODIC_STEPS, STARTUP_STEPS
from dev.errors import SetupError
from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed
from wayfill.osm.formats import derive_extract_source

type Step = Callable[[Connection, datetime], None]

DEMO_REGION_NAME = "demo"


@dataclass(frozen=True)
class Region:
    name: str
    extract_path: Path
    initial_steps: Sequence[Step]
    startup_steps: Sequence[Step] = ()
    periodic_steps: Sequence[Step] = ()

    @property
    def is_demo(self) -> bool:
        return self.name == DEMO_REGION_NAME


def select_region(extract_path: Path | None) -> Region:
    """Return the region of `extract_path`, or the demo region if that is None."""
    if extract_path is None:
        return Region(
            DEMO_REGION_NAME, build_demo_extract(), INITIAL_STEPS, STARTUP_STEPS, PERIODIC_STEPS
        )
    if not extract_path.is_file():
        raise SetupError(f"OSM_EXTRACT is {extract_path}: set it to an existing .osm.pbf file.")

    def import_extract(connection: Connection, now: datetime) -> None:
        import_feed(connection, "osm", [extract_path], ImportOptions(now=now))

    return Region(derive_extract_source(extract_path.name), extract_path, [import_extract])
