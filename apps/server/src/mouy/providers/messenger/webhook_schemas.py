"""The fields that Mouy reads from a Page webhook."""

from pydantic import AliasChoices, AwareDatetime, Field

from mouy.providers.wire import BigInteger, WireModel


class Participant(WireModel):
    id: str


class Coordinates(WireModel):
    lat: float
    long: float


class AttachmentPayload(WireModel):
    url: str | None = None
    title: str | None = None
    sticker_id: str | None = None
    coordinates: Coordinates | None = None


class Attachment(WireModel):
    type: str = ""
    url: str | None = None
    title: str | None = None
    # A payload of any other shape must not cost the message.
    payload: AttachmentPayload | object = Field(default=None, union_mode="left_to_right")


class AdContext(WireModel):
    ad_title: str | None = None
    post_id: str | None = None


class Referral(WireModel):
    ref: str | None = None
    ads_context_data: AdContext | None = None


class ReplyTarget(WireModel):
    mid: str | None = None


class Message(WireModel):
    mid: str | None = None
    text: str | None = None
    attachments: list[Attachment] | None = None
    referral: Referral | None = None
    reply_to: ReplyTarget | None = None
    admin_text: str | None = None
    is_deleted: bool = False
    is_echo: bool = False
    app_id: str | None = None
    metadata: str | None = None


class MessageEdit(WireModel):
    mid: str
    text: str
    num_edit: BigInteger


class Postback(WireModel):
    mid: str | None = None
    title: str | None = None
    payload: str | None = None
    referral: Referral | None = None


class PolicyEnforcement(WireModel):
    action: str
    reason: str | None = None


class MessagingEvent(WireModel):
    sender: Participant | None = None
    recipient: Participant | None = None
    timestamp: AwareDatetime | None = None
    message: Message | None = None
    message_edit: MessageEdit | None = None
    postback: Postback | None = None
    referral: Referral | None = None
    policy_enforcement: PolicyEnforcement | None = Field(
        default=None, validation_alias=AliasChoices("policy-enforcement", "policy_enforcement")
    )


class Entry(WireModel):
    """Events stay unvalidated here, so that an invalid one does not fail the others."""

    id: str
    time: AwareDatetime | None = None
    messaging: tuple[object, ...] = ()
    standby: tuple[object, ...] = ()


class Webhook(WireModel):
    entry: list[object]
    object_type: str = Field(alias="object")
