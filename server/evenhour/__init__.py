"""The Evenhour API server."""
