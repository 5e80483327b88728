"""The fields that Mouy reads from Graph API responses."""

from typing import Generic, TypeVar

from pydantic import AwareDatetime, Field

from mouy.providers.wire import WireModel

ItemT = TypeVar("ItemT")


class GraphError(WireModel):
    code: int
    error_subcode: int | None = None


class Failure(WireModel):
    error: GraphError


class Cursors(WireModel):
    after: str | None = None


class Paging(WireModel):
    cursors: Cursors = Cursors()
    next: str | None = None


class Edge(WireModel, Generic[ItemT]):
    data: list[ItemT]
    paging: Paging = Paging()

    @property
    def next_cursor(self) -> str | None:
        # The last page has a cursor too, but no `next`.
        return self.paging.cursors.after if self.paging.next else None


class Node(WireModel):
    id: str
    name: str | None = None


class SuccessResult(WireModel):
    success: bool


class AccessToken(WireModel):
    access_token: str = Field(repr=False)


class TokenDetails(WireModel):
    is_valid: bool
    scopes: frozenset[str] = frozenset()


class TokenInspection(WireModel):
    data: TokenDetails


class ManagedPage(WireModel):
    id: str
    name: str
    access_token: str | None = Field(default=None, repr=False)
    tasks: frozenset[str] | None = None


class Subscription(WireModel):
    id: str
    subscribed_fields: frozenset[str] = frozenset()


class SendResult(WireModel):
    message_id: str


class Profile(WireModel):
    name: str | None = None
    first_name: str = ""
    last_name: str = ""
    profile_pic: str | None = None


class Conversation(WireModel):
    id: str
    participants: Edge[Node]


class MediaData(WireModel):
    url: str | None = None


class HistoryAttachment(WireModel):
    mime_type: str = ""
    name: str | None = None
    image_data: MediaData = MediaData()
    video_data: MediaData = MediaData()
    file_url: str | None = None


class HistoryMessage(WireModel):
    id: str
    created_time: AwareDatetime
    sender: Node | None = Field(default=None, alias="from")
    message: str | None = None
    attachments: Edge[HistoryAttachment] | None = None
