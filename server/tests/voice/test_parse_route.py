import logging
import struct

import pytest

from dev.recordings import build_wav
from dev.transcriber import FixedTranscriber
from evenhour.models import Base
from tests.support.factory import get_error, post_recording


def build_box(name, payload):
    return struct.pack(">I4s", 8 + len(payload), name) + payload


def build_m4a(duration_ms, brand=b"mp42"):
    """Build a container as a recorder streams it: padding, data with a 64-bit size, the header."""
    movie_header = struct.pack(">5I", 0, 0, 0, 1000, duration_ms) + bytes(80)
    return (
        build_box(b"ftyp", brand + bytes(4) + b"isommp42")
        + build_box(b"free", bytes(3184))
        + struct.pack(">I4sQ", 1, b"mdat", 16 + 64)
        + bytes(64)
        + build_box(b"moov", build_box(b"mvhd", movie_header))
    )


def test_returns_a_draft_without_a_token(client):
    assert post_recording(client).json() == {
        "title": "Call the dentist",
        "category": "GENERAL",
        "date": "2030-01-08",
        "startMinute": 570,
        "durationMinutes": 15,
    }


def test_resolves_dates_from_the_local_time_and_not_utc(client):
    response = post_recording(client, reference_time="2030-01-07T23:30:00-08:00")

    assert response.json()["date"] == "2030-01-08"


def test_unspoken_date_and_start_are_null(start_api):
    draft = post_recording(start_api(FixedTranscriber("Buy milk"))).json()

    assert (draft["date"], draft["startMinute"]) == (None, None)


@pytest.mark.parametrize("transcript", ["", " ... "])
def test_silence_is_an_error(start_api, transcript):
    assert get_error(post_recording(start_api(FixedTranscriber(transcript)))) == (422, "no_speech")


@pytest.mark.parametrize("brand", [b"M4A ", b"mp42", b"isom", b"3gp4"])
def test_accepts_the_mp4_brands_of_phone_recorders(client, brand):
    assert post_recording(client, build_m4a(5000, brand)).status_code == 200


@pytest.mark.parametrize("audio", [build_wav(30), build_m4a(30_200)], ids=["wav", "mp4"])
def test_accepts_up_to_thirty_seconds(client, audio):
    assert post_recording(client, audio).status_code == 200


@pytest.mark.parametrize("audio", [build_wav(32), build_m4a(32_000)], ids=["wav", "mp4"])
def test_rejects_longer_audio(client, audio):
    assert get_error(post_recording(client, audio)) == (422, "audio_too_long")


@pytest.mark.parametrize(
    "audio", [b"", b"not audio", build_m4a(5000)[:-120]], ids=["empty", "text", "truncated"]
)
def test_rejects_unreadable_audio(client, audio):
    assert get_error(post_recording(client, audio)) == (415, "unsupported_audio")


def test_rejects_more_than_one_mebibyte(client):
    assert get_error(post_recording(client, bytes(1024 * 1024))) == (413, "body_too_large")


def test_is_unavailable_without_a_transcriber(start_api):
    assert get_error(post_recording(start_api(None))) == (503, "transcription_unavailable")


def test_rejected_audio_does_not_count_against_the_daily_cap(start_api):
    client = start_api(DAILY_VOICE_REQUESTS="1")
    post_recording(client, b"not audio")

    assert post_recording(client).status_code == 200


def test_largest_upload_is_not_written_to_disk(client, monkeypatch):
    monkeypatch.delattr("tempfile.SpooledTemporaryFile.rollover")

    assert post_recording(client, build_wav(30).ljust(1024 * 1024 - 512, b"\0")).status_code == 200


def test_stores_nothing_but_rate_limit_counters(client, factory, redis):
    post_recording(client)

    assert sum(factory.count_rows(table) for table in Base.metadata.sorted_tables) == 0
    assert redis.mget(redis.keys()) == [b"1", b"1"]


def test_does_not_log_the_transcript(client, caplog):
    caplog.set_level(logging.DEBUG)

    post_recording(client)

    assert "dentist" not in caplog.text
