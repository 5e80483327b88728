"""Wire formats of external services. No database access."""
