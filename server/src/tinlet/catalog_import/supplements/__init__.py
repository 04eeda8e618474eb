"""Optional files that add to the main source, with one reader for each format."""
