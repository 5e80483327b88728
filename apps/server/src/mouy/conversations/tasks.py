"""Imports the modules that register this package's jobs."""

import mouy.conversations.delivery
import mouy.conversations.downloads
import mouy.conversations.inbound.history
import mouy.conversations.profiles  # noqa: F401
