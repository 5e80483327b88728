from fastapi import APIRouter, Request

from mouy.auth import codes, sessions
from mouy.auth.dependencies import Claims, ClientIp
from mouy.auth.models import UserSession
from mouy.auth.schemas import CodeRequest, CodeVerification, SessionResponse
from mouy.core.dependencies import Context, DatabaseSession

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(body: CodeRequest, context: Context, client_ip: ClientIp) -> None:
    await codes.send_code(context, body.email, client_ip)


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification,
    request: Request,
    context: Context,
    client_ip: ClientIp,
    session: DatabaseSession,
) -> SessionResponse:
    code_verifier: codes.CodeVerifier = request.app.state.code_verifier
    await code_verifier(context, body, client_ip)
    token = await sessions.create_session_token(session, context.settings, body.email)
    return SessionResponse(token=token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(claims: Claims, session: DatabaseSession) -> None:
    await sessions.revoke_sessions(session, UserSession.id == claims.session_id)
