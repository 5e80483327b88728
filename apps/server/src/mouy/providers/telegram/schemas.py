"""The fields that Mouy reads from the Bot API's objects."""

from typing import Generic, TypeVar

from pydantic import AwareDatetime, ConfigDict, Field

from mouy.providers.wire import BigInteger, Integer, WireModel

ResultT = TypeVar("ResultT")


class Success(WireModel, Generic[ResultT]):
    result: ResultT


class FailureParameters(WireModel):
    retry_after: int | None = None


class Failure(WireModel):
    error_code: int
    description: str
    parameters: FailureParameters = FailureParameters()


class Person(WireModel):
    first_name: str = ""
    last_name: str = ""

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


class User(Person):
    id: str
    username: str | None = None


class Chat(Person):
    id: str
    type: str


class WebhookInfo(WireModel):
    url: str


class SentMessage(WireModel):
    message_id: str


class File(WireModel):
    file_id: str
    file_name: str | None = None
    file_path: str | None = None
    duration: Integer | None = None


class PhotoSize(File):
    width: int
    height: int


class UserProfilePhotos(WireModel):
    photos: list[list[PhotoSize]]


class Sticker(File):
    is_animated: bool = False
    is_video: bool = False
    emoji: str | None = None
    thumbnail: File | None = None


class Location(WireModel):
    latitude: float
    longitude: float


class Venue(WireModel):
    title: str
    address: str


class Contact(Person):
    phone_number: str
    user_id: str | None = None


class Message(WireModel):
    # The names of the other fields tell a service message from unsupported content.
    model_config = ConfigDict(extra="allow")

    message_id: str
    date: AwareDatetime
    edit_date: BigInteger = 0
    chat: Chat
    sender: User | None = Field(default=None, alias="from")
    reply_to_message: SentMessage | None = None
    text: str | None = None
    caption: str | None = None
    photo: tuple[PhotoSize, ...] = ()
    voice: File | None = None
    audio: File | None = None
    video: File | None = None
    video_note: File | None = None
    animation: File | None = None
    document: File | None = None
    sticker: Sticker | None = None
    location: Location | None = None
    venue: Venue | None = None
    contact: Contact | None = None


class ChatMember(WireModel):
    status: str


class ChatMemberUpdated(WireModel):
    chat: Chat
    new_chat_member: ChatMember


class Update(WireModel):
    message: Message | None = None
    edited_message: Message | None = None
    my_chat_member: ChatMemberUpdated | None = None
