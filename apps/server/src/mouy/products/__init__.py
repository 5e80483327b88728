"""The catalogue: prices, options and stock."""
