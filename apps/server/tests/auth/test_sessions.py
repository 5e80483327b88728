from datetime import timedelta

from sqlalchemy import func, select

from mouy.auth.models import UserSession
from mouy.core.clock import get_current_time
from mouy.core.transaction import begin_transaction


async def test_sign_out_revokes_token(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/shop")).json()["code"] == "unauthorized"


async def test_sign_out_keeps_other_sessions(client, sign_in):
    second_phone = await sign_in("sokha@example.com")

    await client.post("/auth/sign-out")

    assert (await second_phone.get("/shop")).status_code == 200


async def test_session_expires_after_90_days(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=91))

    assert (await client.get("/shop")).status_code == 401


async def test_altered_token_is_refused(client):
    client.headers["Authorization"] = client.headers["Authorization"][:-8] + "AAAAAAAA"

    assert (await client.get("/shop")).json()["code"] == "unauthorized"


async def test_only_expired_sessions_are_deleted(context, sign_in, run_job, time_machine):
    await sign_in()
    time_machine.move_to(get_current_time() + timedelta(days=91))
    await sign_in()

    await run_job("auth.delete_expired_credentials")

    async with begin_transaction(context) as session:
        assert await session.scalar(select(func.count(UserSession.id))) == 1
