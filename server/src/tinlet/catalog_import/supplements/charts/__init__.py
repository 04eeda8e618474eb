"""The makers' conversion charts, with one reader for each format."""
