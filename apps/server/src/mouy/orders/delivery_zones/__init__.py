"""The areas that a shop delivers to, each with a fee and a usual time."""
