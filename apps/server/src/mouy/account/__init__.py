"""The seller's profile and the deletion of all their data."""
