import re

import pytest


@pytest.fixture
def request_code(guest_client, integrations):
    """Request a sign-in code and read it from the email."""

    async def request(email="ana@example.com", language="en"):
        response = await guest_client.post("/auth/codes", json={"email": email, "language": language})
        response.raise_for_status()
        return re.search(r"\d{6}", integrations.mailer.list_emails()[0].text).group()

    return request


@pytest.fixture
def submit_code(guest_client):
    async def submit(code, email="ana@example.com"):
        return await guest_client.post("/auth/tokens", json={"email": email, "code": code})

    return submit


@pytest.fixture
def create_tokens(request_code, submit_code):
    async def create(email="ana@example.com", language="en"):
        response = await submit_code(await request_code(email, language), email)
        return response.raise_for_status().json()

    return create


@pytest.fixture
def request_account(guest_client):
    async def request(access_token):
        return await guest_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    return request
