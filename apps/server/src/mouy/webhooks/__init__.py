"""Inbound provider events and the work that follows them."""
