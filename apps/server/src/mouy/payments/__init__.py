"""KHQR payment codes."""
