from mouy.auth.models import UserSession


async def test_sign_out_revokes_token(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/shop")).json()["code"] == "unauthorized"


async def test_sign_out_keeps_other_sessions(client, sign_in):
    second_phone = await sign_in("sokha@example.com")

    await client.post("/auth/sign-out")

    assert (await second_phone.get("/shop")).status_code == 200


async def test_session_expires_after_90_days(client, advance_clock):
    advance_clock(days=91)

    assert (await client.get("/shop")).status_code == 401


async def test_altered_token_is_refused(client):
    client.headers["Authorization"] = client.headers["Authorization"][:-8] + "AAAAAAAA"

    assert (await client.get("/shop")).json()["code"] == "unauthorized"


async def test_only_expired_sessions_are_deleted(count_rows, sign_in, run_job, advance_clock):
    await sign_in()
    advance_clock(days=91)
    await sign_in()

    await run_job("auth.delete_expired_credentials")

    assert await count_rows(UserSession) == 1
