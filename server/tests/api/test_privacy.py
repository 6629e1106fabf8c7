import os
import sys

import pytest

from app.vision.decoding import MAX_PHOTO_BYTES
from tests.support.api_client import SMALL_JPEG, post_photo, post_suggest
from tests.support.database import execute_sql
from tests.support.payloads import build_suggest_body, draw_t_shirt_photo, encode_image
from tests.support.polling import wait_until

MARKER = "private-marker"
CLIENT_ADDRESS = "192.0.2.77"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


@pytest.fixture
def written_paths():
    """Record every path that the interpreter opens for writing."""
    paths = []
    is_recording = True

    def record_write(event, arguments):
        if is_recording and event == "open" and arguments[2] & (os.O_WRONLY | os.O_RDWR):
            paths.append(arguments[0])

    sys.addaudithook(record_write)
    yield paths
    # An audit hook cannot be removed.
    is_recording = False


def dump_database(database_url):
    """Dump every table as XML, with binary columns in hexadecimal."""
    url = database_url.update_query_dict({"options": "-c xmlbinary=hex"})
    return execute_sql(url, "SELECT schema_to_xml('public', true, false, '')::text")[0][0]


def test_4_mb_upload_writes_no_file(client, written_paths):
    # The first request imports modules, which writes bytecode files.
    post_photo(client)
    written_paths.clear()
    response = post_photo(client, SMALL_JPEG.ljust(MAX_PHOTO_BYTES, b"\0"))
    assert (response.status_code, written_paths) == (200, [])


def test_no_request_data_reaches_the_log_or_the_database(start_server, database_url):
    client, server = start_server(TRUSTED_PROXIES="127.0.0.1")
    client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    startup_log = server.log_path.read_text()
    photo = encode_image(draw_t_shirt_photo(), comment=MARKER)
    body = build_suggest_body()
    body["items"][0] |= {"id": MARKER, "type": MARKER}

    responses = [
        post_photo(client, photo),
        post_photo(client, photo[:2000]),
        client.post("/v1/analyze", content=MARKER, headers=MULTIPART_HEADERS),
        post_suggest(client, body),
        post_suggest(client, body | {"occasion": MARKER}),
    ]
    wait_until(lambda: len(execute_sql(database_url, "TABLE daily_request_count")) == 5)

    assert [response.status_code for response in responses] == [200, 422, 400, 200, 422]
    assert server.log_path.read_text() == startup_log
    dump = dump_database(database_url)
    assert "<client_key>" in dump
    for secret in (MARKER, CLIENT_ADDRESS):
        assert secret not in dump
        assert secret.encode().hex().upper() not in dump


def test_exception_message_is_not_logged(client, analyzer, caplog):
    analyzer.error = KeyError(MARKER)
    post_photo(client)
    assert "Unhandled KeyError" in caplog.text
    assert MARKER not in caplog.text
