"""Deterministic generator of a schematic Lake Constance as an OSM extract."""
