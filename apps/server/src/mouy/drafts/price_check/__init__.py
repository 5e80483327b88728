"""Finds the amounts in a reply that the shop's own data does not support."""
