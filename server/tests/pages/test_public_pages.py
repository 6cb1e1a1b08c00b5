import re
from datetime import datetime

import pytest

from pjata.pages.localization import CATALOGS, format_time_range

PUBLIC_PATHS = ["/privacy", "/terms", "/contact", "/delete-account"]


def extract_placeholders(entry):
    if isinstance(entry, dict):
        return {key: extract_placeholders(value) for key, value in entry.items()}
    return re.findall(r"{\w+}", str(entry))


def test_catalogs_have_same_keys_and_placeholders():
    assert extract_placeholders(CATALOGS["sq"]) == extract_placeholders(CATALOGS["en"])


@pytest.mark.parametrize("language", ["sq", "en"])
@pytest.mark.parametrize("path", PUBLIC_PATHS)
async def test_page_renders_in_requested_language(guest_client, path, language):
    response = await guest_client.get(path, params={"lang": language})

    assert response.status_code == 200
    assert CATALOGS[language]["public"]["tagline"] in response.text


@pytest.mark.parametrize(
    ("query", "headers", "expected_language"),
    [
        ("", {}, "sq"),
        ("?lang=EN", {}, "en"),
        ("?lang=../terms", {}, "sq"),
        ("", {"Accept-Language": "it-IT, en-GB;q=0.8, sq;q=0.5"}, "en"),
        ("", {"Accept-Language": "en", "Cookie": "lang=sq"}, "sq"),
        ("?lang=en", {"Cookie": "lang=sq"}, "en"),
    ],
)
async def test_language_comes_from_query_then_cookie_then_browser(guest_client, query, headers, expected_language):
    response = await guest_client.get(f"/privacy{query}", headers=headers)

    assert f'<html lang="{expected_language}">' in response.text


async def test_contact_page_links_to_configured_address(guest_client, settings):
    settings.contact_email = "help@example.com"

    response = await guest_client.get("/contact")

    assert 'href="mailto:help@example.com"' in response.text


async def test_linked_static_files_are_served(guest_client):
    page = await guest_client.get("/terms")

    responses = [await guest_client.get(path) for path in re.findall(r'"(/static/.*?)"', page.text)]

    assert {response.status_code for response in responses} == {200}


async def test_page_forbids_scripts_and_framing(guest_client):
    response = await guest_client.get("/delete-account")

    directives = set(response.headers["content-security-policy"].split("; "))
    assert {"default-src 'none'", "frame-ancestors 'none'"} <= directives


def test_openapi_document_omits_html_routes(app):
    assert [path for path in app.openapi()["paths"] if path.startswith(("/admin", *PUBLIC_PATHS))] == []


@pytest.mark.parametrize(
    ("end", "language", "expected"),
    [
        ("2027-07-10T21:00Z", "en", "10 Jul 2027, 22:00–23:00"),
        ("2027-07-10T22:30Z", "sq", "10 korr 2027, 22:00 – 11 korr 2027, 00:30"),
    ],
)
def test_format_time_range_uses_tirane_time(end, language, expected):
    start = datetime.fromisoformat("2027-07-10T20:00Z")

    assert format_time_range(start, datetime.fromisoformat(end), language) == expected
