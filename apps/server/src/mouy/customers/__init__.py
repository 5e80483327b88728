"""The people who write to a shop."""
