"""Development stand-ins and sample data. Nothing in `evenhour` imports this package."""
