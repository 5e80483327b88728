import structlog
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import select, update

from mouy.channels.models import Channel
from mouy.core.context import AppContext
from mouy.core.encryption import decrypt_secret, encrypt_secret
from mouy.core.transaction import begin_transaction

logger = structlog.get_logger()


async def reencrypt_stale_tokens(context: AppContext) -> None:
    """Encrypt every token under the newest key, and log when older keys are no longer needed."""
    settings = context.settings
    newest_cipher = Fernet(settings.token_encryption_keys[0].get_secret_value())
    async with begin_transaction(context) as session:
        rows = await session.stream(select(Channel.id, Channel.encrypted_token))
        stale_ciphertexts = {
            channel_id: ciphertext
            async for channel_id, ciphertext in rows
            if ciphertext and not _can_decrypt(newest_cipher, ciphertext)
        }

    unreadable_count = 0
    for channel_id, ciphertext in stale_ciphertexts.items():
        try:
            token = decrypt_secret(settings, ciphertext)
        except InvalidToken:
            unreadable_count += 1
            continue
        async with begin_transaction(context) as session:
            # The condition on the ciphertext preserves a concurrent relink or unlink.
            await session.execute(
                update(Channel)
                .where(Channel.id == channel_id, Channel.encrypted_token == ciphertext)
                .values(encrypted_token=encrypt_secret(settings, token))
            )
    logger.info(
        "tokens_reencrypted",
        reencrypted_count=len(stale_ciphertexts) - unreadable_count,
        unreadable_count=unreadable_count,
    )


def _can_decrypt(cipher: Fernet, ciphertext: str) -> bool:
    try:
        cipher.decrypt(ciphertext)
    except InvalidToken:
        return False
    return True
