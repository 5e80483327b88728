from uuid import uuid4

from tests.fixtures.events import EventSocket

SCARF = {"name": "Silk scarf", "price": "12", "discountType": "percent", "discountValue": "10"}


async def answer_price_question(seller, bot):
    """Answer a customer with a draft, and return the text that the customer received."""
    await seller.client.post("/products", json=SCARF)
    async with seller.connect_socket() as socket:
        events = EventSocket(socket)
        await bot.send_text("1001", "how much is the silk scarf?")
        message = await events.receive("message.new")
        await seller.client.post(f"/conversations/{message['conversationId']}/draft")
        draft = await events.receive("draft.ready")
        reply = {"messageId": str(uuid4()), "text": draft["text"]}
        await seller.client.post(f"/drafts/{draft['id']}/send", json=reply)
        await events.receive("message.status")
    return bot.received[-1].text


async def start_conversation(seller, bot):
    """Return the path of the new conversation's messages."""
    await bot.send_text("1001", "Hello")
    [conversation] = (await seller.client.get("/conversations")).json()["items"]
    return f"/conversations/{conversation['id']}/messages"


async def send_reply(seller, messages_url, text):
    body = {"id": str(uuid4()), "kind": "text", "text": text}
    (await seller.client.post(messages_url, json=body)).raise_for_status()
