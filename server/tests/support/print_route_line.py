"""Prints the polyline of a Valhalla car route, for the app's trace replay test.

Usage: python -m tests.support.print_route_line EXTRACT_PATH LOCATIONS_JSON
"""

import json
import sys
from pathlib import Path

import httpx

from dev.routing_engine import run_valhalla

if __name__ == "__main__":
    extract_path, locations_json = sys.argv[1:]
    with run_valhalla(Path(extract_path), thread_count=1) as url:
        query = {"locations": json.loads(locations_json), "costing": "auto"}
        response = httpx.post(f"{url}/route", json=query, timeout=30, trust_env=False)
    sys.stdout.write(response.raise_for_status().json()["trip"]["legs"][0]["shape"])
