import json
from pathlib import Path

VECTOR_FILE = json.loads(Path(__file__).with_name("khqr-vectors.json").read_text("utf-8"))
PAYLOADS = {vector["name"]: vector["expected"]["payload"] for vector in VECTOR_FILE["vectors"]}
