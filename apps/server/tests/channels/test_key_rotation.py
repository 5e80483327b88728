import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select

from mouy.channels.models import Channel

NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture
def read_ciphertext(read_scalar):
    return lambda: read_scalar(select(Channel.encrypted_token))


async def test_token_is_reencrypted_under_the_newest_key(
    read_ciphertext, settings, link_telegram, run_job, monkeypatch
):
    bot = await link_telegram()
    keys = [NEW_KEY, *settings.token_encryption_keys]
    monkeypatch.setattr(settings, "token_encryption_keys", keys)

    await run_job("channels.reencrypt_tokens")

    token = Fernet(NEW_KEY.get_secret_value()).decrypt(await read_ciphertext())
    assert token.decode() == bot.token


async def test_token_under_the_newest_key_is_not_rewritten(read_ciphertext, link_telegram, run_job):
    await link_telegram()
    ciphertext = await read_ciphertext()

    await run_job("channels.reencrypt_tokens")

    assert await read_ciphertext() == ciphertext


async def test_token_under_a_missing_key_is_kept(
    read_ciphertext, settings, link_telegram, run_job, monkeypatch
):
    await link_telegram()
    ciphertext = await read_ciphertext()
    monkeypatch.setattr(settings, "token_encryption_keys", [NEW_KEY])

    await run_job("channels.reencrypt_tokens")

    assert await read_ciphertext() == ciphertext


async def test_missing_key_does_not_set_the_channel_to_error(
    settings, link_telegram, list_channels, run_job, monkeypatch, advance_clock
):
    await link_telegram()
    monkeypatch.setattr(settings, "token_encryption_keys", [NEW_KEY])
    advance_clock(minutes=11)

    await run_job("channels.check_due_channels")

    assert (await list_channels())[0]["status"] == "connected"
