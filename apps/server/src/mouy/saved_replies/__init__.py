"""Reusable text, photo and voice replies."""
