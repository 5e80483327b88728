"""The Graph endpoints that take a Page token."""

import time

from dev.fake_channel import JsonObject
from dev.fake_graph.errors import build_graph_error
from dev.fake_graph.page import FakePage
from dev.fake_graph.paging import paginate_items
from dev.fake_graph.send_api import send_message

THREAD_ID_PREFIX = "t_"


def handle_page_call(page: FakePage, method: str, path: str, parameters: JsonObject) -> JsonObject:
    match (method, *path.split("/")):
        case ("POST", page.id, "messages"):
            return send_message(page, parameters)
        case (_, page.id, "subscribed_apps"):
            return _handle_subscription(page, method, parameters)
        case ("GET", page.id, "conversations"):
            return _list_conversations(page, parameters)
        case ("GET", thread_id, "messages"):
            _enforce_history_rate_limit(page)
            thread = page.threads[thread_id.removeprefix(THREAD_ID_PREFIX)]
            return paginate_items(thread.history[::-1], parameters)
        case ("GET", customer_id):
            return _get_profile(page, customer_id)
    raise build_graph_error(100, 33, f"Unsupported {method} request")


def _handle_subscription(page: FakePage, method: str, parameters: JsonObject) -> JsonObject:
    if "pages_manage_metadata" not in page.owner.granted_scopes:
        raise build_graph_error(200, message="Requires pages_manage_metadata permission")
    if method == "GET":
        app = {"id": page.settings.meta_app_id, "subscribed_fields": page.subscribed_fields}
        return {"data": [app] if page.subscribed_fields else []}
    if "MODERATE" not in page.tasks:
        raise build_graph_error(200, message="User does not have sufficient permission")
    page.subscribed_fields = parameters["subscribed_fields"].split(",") if method == "POST" else []
    return {"success": True}


def _list_conversations(page: FakePage, parameters: JsonObject) -> JsonObject:
    user_id = parameters.get("user_id")
    if user_id is None:
        _enforce_history_rate_limit(page)
    conversations = [
        _describe_conversation(page, customer_id)
        for customer_id, thread in reversed(page.threads.items())
        if thread.history and user_id in (None, customer_id)
    ]
    return paginate_items(conversations, parameters)


def _describe_conversation(page: FakePage, customer_id: str) -> JsonObject:
    participants = [
        {"id": customer_id, "name": page.get_customer(customer_id).name},
        {"id": page.id, "name": page.name},
    ]
    return {"id": THREAD_ID_PREFIX + customer_id, "participants": {"data": participants}}


def _get_profile(page: FakePage, customer_id: str) -> JsonObject:
    customer = page.customers.get(customer_id)
    if customer is None:
        raise build_graph_error(100, 2018218, "No profile available for this user")
    profile = {"id": customer.id, "name": customer.name}
    if customer.avatar:
        profile["profile_pic"] = page.add_file(customer.avatar)
    return profile


def _enforce_history_rate_limit(page: FakePage) -> None:
    """Allow two calls a second."""
    now, call_times = time.monotonic(), page.history_call_times
    if len(call_times) == call_times.maxlen and now - call_times[0] < 1:
        raise build_graph_error(613, message="Calls to this API have exceeded the rate limit")
    call_times.append(now)
