"""Fault injection under load, on a PostgreSQL and a Redis that the run starts itself."""
