from typing import Literal

from mouy.core.schemas import Event
from mouy.drafts.schemas import DraftResponse


class DraftReadyEvent(Event):
    """Generation has ended: the status is "proposed" or "failed"."""

    type: Literal["draft.ready"] = "draft.ready"
    data: DraftResponse
