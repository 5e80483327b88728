"""Sign-in by one-time code, and sessions."""
