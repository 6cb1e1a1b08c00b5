"""Helpers for the tests of the restaurant, menu and offer editors."""

import json
from pathlib import Path

VALIDATION_CASES = json.loads((Path(__file__).parents[3] / "contracts/validation-cases.json").read_bytes())
ALBANIAN_ONLY = {"sq": "Tavë kosi", "en": ""}
BOTH_LANGUAGES = {"sq": "Tavë kosi", "en": "Baked lamb"}


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


async def submit_case(client, collection_path, body, action):
    """Save `body` as a draft, publish it if `action` is "publish", and return the field errors."""
    response = await client.post(collection_path, json=body)
    if response.is_success and action == "publish":
        response = await client.post(f"{collection_path}/{response.json()['id']}/publish")
    if response.status_code == 422:
        return response.json()["fieldErrors"]
    response.raise_for_status()
    return []
