"""Reads the boxed sets among the makers' products, and finds the paints that they hold."""
