"""Conversations, messages and outbound delivery."""
