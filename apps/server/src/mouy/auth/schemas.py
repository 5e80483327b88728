from typing import Annotated

import regex
from pydantic import BeforeValidator, EmailStr, Field

from mouy.core.schemas import ApiModel
from mouy.core.text import convert_khmer_digits

# The space bar of a Khmer keyboard types U+200B, which is a format character.
INVISIBLE_CHARACTERS = regex.compile(r"\p{Format}")


def normalize_email(value: object) -> object:
    return INVISIBLE_CHARACTERS.sub("", value).strip().lower() if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return convert_khmer_digits("".join(INVISIBLE_CHARACTERS.sub("", value).split()))


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]


class SessionResponse(ApiModel):
    token: str
