"""Sales and activity figures."""
