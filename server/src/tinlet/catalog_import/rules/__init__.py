"""Pure rules that repair the source data, most of them tables keyed by brand id."""
