import logging
import re


def test_log_line_omits_headers_and_query_string(client, caplog):
    with caplog.at_level(logging.INFO, logger="tinlet.requests"):
        client.get("/usage?token=secret")

    (message,) = [record.message for record in caplog.records if record.name == "tinlet.requests"]
    assert re.fullmatch(r"GET /usage 200 \d+ ms", message)


def test_line_break_in_path_is_escaped(client, caplog):
    with caplog.at_level(logging.INFO, logger="tinlet.requests"):
        client.get("/files/a%0Ab")

    assert "GET /files/a%0Ab 422" in caplog.text
