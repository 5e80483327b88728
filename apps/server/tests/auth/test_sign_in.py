import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from mouy.auth.models import SignInCode

KHMER_DIGITS = str.maketrans("0123456789", "០១២៣៤៥៦៧៨៩")


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
async def code(anonymous_client, fake_mail, email):
    await anonymous_client.post("/auth/code", json={"email": email})
    return fake_mail.get_code(email)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def verify_code(anonymous_client, email):
    return lambda code, email=email: anonymous_client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


async def test_mailed_code_returns_working_token(anonymous_client, verify_code, code):
    token = (await verify_code(code)).json()["token"]

    response = await anonymous_client.get("/shop", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["code"] == "shop_not_found"


async def test_wrong_code_returns_attempts_left(verify_code, wrong_code):
    response = await verify_code(wrong_code)

    assert (response.status_code, response.json()["attemptsLeft"]) == (401, 4)


async def test_code_is_single_use(verify_code, code):
    await verify_code(code)

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_code_expires_after_ten_minutes(verify_code, code, advance_clock):
    advance_clock(minutes=10, seconds=1)

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_parallel_requests_get_five_attempts(verify_code, wrong_code):
    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(20)))

    assert [response.json()["code"] for response in responses].count("wrong_code") == 5


async def test_right_code_is_refused_after_five_wrong_attempts(verify_code, code, wrong_code):
    await asyncio.gather(*(verify_code(wrong_code) for _ in range(5)))

    assert (await verify_code(code)).status_code == 401


async def test_email_case_and_surrounding_spaces_are_ignored(verify_code, code, email):
    assert (await verify_code(code, f" {email.upper()}\u200b ")).status_code == 200


async def test_code_in_spaced_khmer_digits_is_accepted(verify_code, code):
    response = await verify_code(f"{code[:3]} {code[3:]}".translate(KHMER_DIGITS))

    assert response.status_code == 200


async def test_code_is_stored_as_sha256_hash(code, read_scalar):
    code_hash = await read_scalar(select(SignInCode.code_hash))

    assert len(bytes.fromhex(code_hash)) == 32


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (11, 0)])
async def test_code_is_deleted_once_it_has_expired(
    code, advance_clock, run_job, count_rows, age_minutes, expected_count
):
    advance_clock(minutes=age_minutes)

    await run_job("auth.delete_expired_credentials")

    assert await count_rows(SignInCode) == expected_count


async def test_sixth_code_for_one_email_is_rate_limited(anonymous_client, create_client, email):
    body = {"email": email}
    await asyncio.gather(*(anonymous_client.post("/auth/code", json=body) for _ in range(5)))

    response = await (await create_client()).post("/auth/code", json=body)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


async def test_codes_from_one_address_are_rate_limited(anonymous_client, email):
    responses = await asyncio.gather(
        *(
            anonymous_client.post("/auth/code", json={"email": f"{index}{email}"})
            for index in range(61)
        )
    )

    assert [response.status_code for response in responses].count(429) == 1


async def test_refused_mail_is_reported(anonymous_client, fake_mail, email, monkeypatch):
    monkeypatch.setattr(fake_mail, "reply", "554 Transaction failed")

    response = await anonymous_client.post("/auth/code", json={"email": email})

    assert response.json()["code"] == "mail_unavailable"
