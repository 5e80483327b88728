from typing import Annotated

from pydantic import BeforeValidator, EmailStr, Field

from mouy.core.schemas import ApiModel
from mouy.core.text import convert_khmer_digits, remove_invisible_characters


def normalize_email(value: object) -> object:
    return remove_invisible_characters(value).strip().lower() if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return convert_khmer_digits("".join(remove_invisible_characters(value).split()))


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]


class SessionResponse(ApiModel):
    token: str
