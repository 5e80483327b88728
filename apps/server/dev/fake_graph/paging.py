from dev.fake_channel import JsonObject

DEFAULT_LIMIT = 25


def paginate_items(items: list[JsonObject], parameters: JsonObject) -> JsonObject:
    start = int(parameters.get("after", 0))
    end = start + int(parameters.get("limit", DEFAULT_LIMIT))
    paging: JsonObject = {"cursors": {"before": str(start), "after": str(end)}}
    if end < len(items):
        paging["next"] = f"?after={end}"
    return {"data": items[start:end], "paging": paging}
