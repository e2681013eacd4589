"""Real towns at roughly their coordinates."""

import csv
import math
from dataclasses import dataclass
from pathlib import Path

from shapely import Point

from dev.demo.region.features import Node
from dev.demo.region.geometry import project


@dataclass(frozen=True)
class Town:
    name: str
    centre: Point
    population: int
    postcode: str

    @property
    def radius_m(self) -> float:
        return 5.8 * math.sqrt(self.population)


def build_place_node(town: Town) -> Node:
    place = "city" if town.population >= 50_000 else "town"
    tags = {
        "place": place if town.population >= 6_000 else "village",
        "name": town.name,
        "population": str(town.population),
        "postal_code": town.postcode,
    }
    return Node(town.centre, tags)


def _read_towns() -> dict[str, Town]:
    with Path(__file__).with_name("towns.csv").open(encoding="utf-8") as file:
        return {
            row["name"]: Town(
                name=row["name"],
                centre=project((float(row["lat"]), float(row["lng"]))),
                population=int(row["population"]),
                postcode=row["postcode"],
            )
            for row in csv.DictReader(file)
        }


TOWNS = _read_towns()
