"""A vector basemap of the loaded extract, for development without a Google Maps key."""
