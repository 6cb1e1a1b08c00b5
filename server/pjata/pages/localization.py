"""The language of a request, its message catalog and its time format."""

import re
import tomllib
from datetime import datetime
from pathlib import Path

from fastapi import Request

from pjata.core.clock import TIRANE, get_local_date
from pjata.core.text import LANGUAGES, Language

LANGUAGE_COOKIE = "lang"
LOCALE_DIRECTORY = Path(__file__).parent / "locales"
CATALOGS = {
    language: tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text("utf-8")) for language in LANGUAGES
}


def get_language(request: Request) -> Language:
    # Browsers list their languages in order of preference.
    browser_tags = re.findall(r"(?:^|,)\s*([a-z]+)", request.headers.get("accept-language", ""))
    tags = [request.query_params.get("lang", "").lower(), request.cookies.get(LANGUAGE_COOKIE), *browser_tags]
    return next((language for tag in tags for language in LANGUAGES if language == tag), "sq")


def format_time(instant: datetime, language: Language) -> str:
    local_time = instant.astimezone(TIRANE)
    return f"{local_time.day} {CATALOGS[language]['months'][local_time.month - 1]} {local_time:%Y, %H:%M}"


def format_time_range(start: datetime, end: datetime, language: Language) -> str:
    if get_local_date(start) == get_local_date(end):
        return f"{format_time(start, language)}–{end.astimezone(TIRANE):%H:%M}"
    return f"{format_time(start, language)} – {format_time(end, language)}"
