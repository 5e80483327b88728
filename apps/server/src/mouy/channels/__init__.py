"""Linked Facebook Pages and Telegram bots."""
