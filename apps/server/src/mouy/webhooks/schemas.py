from pydantic import BaseModel


class DataDeletionReceipt(BaseModel):
    """Meta requires these field names."""

    url: str
    confirmation_code: str
