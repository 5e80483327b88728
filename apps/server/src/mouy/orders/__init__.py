"""Orders and delivery zones."""
