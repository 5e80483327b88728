"""The shop, which is the tenant of every other record."""
