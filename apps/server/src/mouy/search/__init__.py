"""Search across customers, orders and messages."""
