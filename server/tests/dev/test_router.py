from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.router import router
from dev.stand_ins.push_gateway import RecordingPushGateway
from pjata.core.error_handlers import register_error_handlers
from pjata.integrations.mailer import OutgoingEmail
from pjata.integrations.push_gateway import Push
from pjata.pages.rendering import render_error_page

LAN_ADDRESS = "192.0.2.10"


@pytest.fixture
def build_dev_client(context):
    app = FastAPI()
    app.state.context = context
    app.include_router(router)
    register_error_handlers(app, render_error_page)

    def build(client_ip="127.0.0.1"):
        return AsyncClient(transport=ASGITransport(app, client=(client_ip, 1234)), base_url="http://api.test")

    return build


async def test_console_mailer_prints_subject(integrations, capsys):
    await integrations.mailer.send_email(OutgoingEmail("ana@example.com", "Code: 123456", "", ""))

    assert "Email to ana@example.com: Code: 123456" in capsys.readouterr().out


@pytest.mark.parametrize(("params", "expected"), [({"to": " Ana@example.com"}, ["2", "0"]), ({}, ["2", "1", "0"])])
async def test_list_emails_returns_newest_first(build_dev_client, integrations, params, expected):
    for index, recipient in enumerate(["ana@example.com", "besa@example.com", "ana@example.com"]):
        await integrations.mailer.send_email(OutgoingEmail(recipient, str(index), "", ""))

    response = await build_dev_client().get("/dev/emails", params=params)

    assert [email["subject"] for email in response.json()] == expected


async def test_list_emails_refuses_lan_client(build_dev_client):
    assert (await build_dev_client(LAN_ADDRESS).get("/dev/emails")).status_code == 403


async def test_lan_client_reads_pushes_of_its_token_oldest_first(build_dev_client, settings, clock):
    token, now = uuid4().hex, clock.get_time()
    pushes = [Push(uuid4(), value, "ios", "Title", "Message", uuid4(), now) for value in (token, "other", token)]
    await RecordingPushGateway(settings).send_pushes(pushes, now)

    response = await build_dev_client(LAN_ADDRESS).get("/dev/pushes", params={"token": token})

    assert response.json() == [
        {"id": str(push.id), "title": "Title", "message": "Message", "offerId": str(push.offer_id)}
        for push in (pushes[0], pushes[2])
    ]


async def test_basemap_is_empty_by_default(build_dev_client, settings):
    settings.preview_basemap_file = None

    assert (await build_dev_client().get("/dev/basemap")).json() == {"type": "FeatureCollection", "features": []}


async def test_basemap_serves_configured_file(build_dev_client, settings, tmp_path):
    settings.preview_basemap_file = tmp_path / "basemap.geojson"
    settings.preview_basemap_file.write_text('{"type": "FeatureCollection", "features": [{"type": "Feature"}]}')

    assert (await build_dev_client().get("/dev/basemap")).json()["features"] == [{"type": "Feature"}]
