from dev.restore_channels import restore_channels


async def test_restored_fake_delivers_to_the_linked_channel(
    client, context, fake_providers, fake_telegram, fake_graph, link_each_channel
):
    await link_each_channel()
    fake_providers.reset()

    await restore_channels(context, fake_telegram, fake_graph)
    [fake_channel] = [*fake_telegram.bots.values(), *fake_graph.pages.values()]
    await fake_channel.send_text("42", "Hello")

    [conversation] = (await client.get("/conversations")).json()["items"]
    assert conversation["lastSnippet"] == "Hello"
