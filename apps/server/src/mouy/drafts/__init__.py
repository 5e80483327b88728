"""AI reply drafts and their settings."""
