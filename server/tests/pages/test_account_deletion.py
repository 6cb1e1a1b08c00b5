import pytest


@pytest.fixture
def request_code(guest_client, integrations):
    async def request(email):
        await guest_client.post("/delete-account", data={"email": email})
        return integrations.mailer.list_emails(email)[0].subject[-6:]

    return request


async def confirm_deletion(client, email, code):
    return await client.post("/delete-account/confirm?lang=en", data={"email": email, "code": code})


async def test_correct_code_deletes_account(guest_client, diner_client, diner, request_code):
    response = await confirm_deletion(guest_client, diner.email, await request_code(diner.email))

    assert "Your account is deleted" in response.text
    assert (await diner_client.get("/me")).status_code == 401


async def test_code_of_another_address_keeps_account(guest_client, diner_client, diner, request_code):
    response = await confirm_deletion(guest_client, diner.email, await request_code("other@example.com"))

    assert "That code no longer works." in response.text
    assert (await diner_client.get("/me")).status_code == 200


async def test_sign_in_code_is_refused(guest_client, diner, integrations):
    await guest_client.post("/auth/codes", json={"email": diner.email, "language": "en"})
    code = integrations.mailer.list_emails(diner.email)[0].subject[-6:]

    response = await confirm_deletion(guest_client, diner.email, code)

    assert response.status_code == 422


async def test_code_request_does_not_reveal_whether_account_exists(guest_client, diner):
    known_response = await guest_client.post("/delete-account", data={"email": diner.email})
    unknown_response = await guest_client.post("/delete-account", data={"email": "other@example.com"})

    assert known_response.text == unknown_response.text.replace("other@example.com", diner.email)


async def test_correct_code_without_account_says_so(guest_client, request_code):
    response = await confirm_deletion(guest_client, "other@example.com", await request_code("other@example.com"))

    assert "No account to delete" in response.text


async def test_invalid_email_is_kept_beside_its_error(guest_client):
    response = await guest_client.post("/delete-account?lang=en", data={"email": '"><drita'})

    assert 'value="&#34;&gt;&lt;drita"' in response.text
    assert "Enter an address such as" in response.text


async def test_rate_limit_is_explained(guest_client, request_code):
    for _ in range(5):
        await request_code("other@example.com")

    response = await guest_client.post("/delete-account?lang=en", data={"email": "other@example.com"})

    assert "Too many codes were requested." in response.text
