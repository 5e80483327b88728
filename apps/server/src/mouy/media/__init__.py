"""Photos, voice notes and files: validation, storage and signed URLs."""
