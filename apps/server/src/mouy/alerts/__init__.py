"""Telegram alerts about messages that arrive while the app is closed."""
