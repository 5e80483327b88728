"""Development tooling: fake providers, demo data and test logins. Never released."""
