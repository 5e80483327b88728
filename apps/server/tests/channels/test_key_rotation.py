from datetime import timedelta

from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select

from mouy.channels.models import Channel
from mouy.core.clock import get_current_time

NEW_KEY = SecretStr(Fernet.generate_key().decode())


async def read_ciphertext(context):
    async with context.engine.connect() as connection:
        return await connection.scalar(select(Channel.encrypted_token))


async def test_token_is_reencrypted_under_the_newest_key(
    context, settings, link_telegram, run_job, monkeypatch
):
    bot = await link_telegram()
    keys = [NEW_KEY, *settings.token_encryption_keys]
    monkeypatch.setattr(settings, "token_encryption_keys", keys)

    await run_job("channels.reencrypt_tokens")

    token = Fernet(NEW_KEY.get_secret_value()).decrypt(await read_ciphertext(context))
    assert token.decode() == bot.token


async def test_token_under_the_newest_key_is_not_rewritten(context, link_telegram, run_job):
    await link_telegram()
    ciphertext = await read_ciphertext(context)

    await run_job("channels.reencrypt_tokens")

    assert await read_ciphertext(context) == ciphertext


async def test_token_under_a_missing_key_is_kept(
    context, settings, link_telegram, run_job, monkeypatch
):
    await link_telegram()
    ciphertext = await read_ciphertext(context)
    monkeypatch.setattr(settings, "token_encryption_keys", [NEW_KEY])

    await run_job("channels.reencrypt_tokens")

    assert await read_ciphertext(context) == ciphertext


async def test_missing_key_does_not_set_the_channel_to_error(
    settings, link_telegram, list_channels, run_job, monkeypatch, time_machine
):
    await link_telegram()
    monkeypatch.setattr(settings, "token_encryption_keys", [NEW_KEY])
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    await run_job("channels.check_due_channels")

    assert (await list_channels())[0]["status"] == "connected"
