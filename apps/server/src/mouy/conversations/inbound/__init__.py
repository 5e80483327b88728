"""Storage of what a channel reports: webhook events and imported history."""
