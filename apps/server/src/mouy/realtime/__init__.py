"""Delivery of published events to WebSocket clients."""
