#!/bin/sh
# Builds Valhalla routing tiles from an OSM extract. Valhalla's programs must be on PATH.
# The paths in valhalla.json are relative, so the service also runs in OUTPUT_DIRECTORY.
set -eu

if [ $# -ne 2 ] || [ ! -f "$1" ]; then
  echo "Usage: $0 EXTRACT.osm.pbf OUTPUT_DIRECTORY (EXTRACT must be an existing file)" >&2
  exit 2
fi

extract="$(cd "$(dirname "$1")" && pwd)/$(basename "$1")"
mkdir -p "$2"
cp "$(dirname "$0")/valhalla.json" "$2"
cd "$2"

valhalla_build_admins --config valhalla.json "$extract"
valhalla_build_tiles --config valhalla.json "$extract"
