"""The demo region and the steps that load it through the real importers."""
