"""Finds the products that a conversation is about."""
