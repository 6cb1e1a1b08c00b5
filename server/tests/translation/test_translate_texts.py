import pytest

from pjata.core.rate_limits import WINDOW, RateLimitCounter
from pjata.integrations.language_model import ModelRequestError, ModelTimeoutError
from pjata.translation.service import TRANSLATION_RATE_LIMIT
from pjata.users.models import UserRole

BODY = {"texts": [{"sq": "Supë", "en": ""}]}


async def test_fills_only_the_empty_language(owner_client):
    texts = [{"sq": "Supë", "en": "Broth"}, {"sq": "Supë", "en": " "}, {"sq": "", "en": ""}, {"sq": "", "en": "Bread"}]

    response = await owner_client.post("/translate", json={"texts": texts})

    assert response.json()["texts"] == [
        {"sq": "Supë", "en": "Broth"},
        {"sq": "Supë", "en": "Soup"},
        {"sq": "", "en": ""},
        {"sq": "Bukë", "en": "Bread"},
    ]


async def test_complete_texts_are_not_sent_to_the_model(owner_client, translator_mock):
    await owner_client.post("/translate", json={"texts": [{"sq": "Supë", "en": "Broth"}]})

    translator_mock.assert_not_called()


async def test_markup_and_placeholders_stay_text(owner_client):
    response = await owner_client.post("/translate", json={"texts": [{"sq": "Supë <script> {{count}}", "en": ""}]})

    assert response.json()["texts"] == [{"sq": "Supë <script> {{count}}", "en": "Soup <script> {{count}}"}]


@pytest.mark.parametrize(
    "texts", [[], BODY["texts"] * 5, [{"sq": "a" * 1001, "en": ""}], [{"sq": "a\0", "en": ""}], [{"sq": "Supë"}]]
)
async def test_invalid_texts_return_422(owner_client, texts):
    response = await owner_client.post("/translate", json={"texts": texts})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("result", "expected_code"),
    [
        (ModelTimeoutError("timeout"), "model_busy"),
        (ModelRequestError("status=500"), "model_failed"),
        ([" "], "model_failed"),
        (["a" * 1001], "model_failed"),
    ],
)
async def test_model_failure_returns_503(owner_client, translator_mock, result, expected_code):
    translator_mock.side_effect = [result]

    response = await owner_client.post("/translate", json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, expected_code)


async def test_missing_endpoint_returns_503(owner_client, integrations):
    integrations.translator = None

    response = await owner_client.post("/translate", json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "model_not_configured")


@pytest.mark.parametrize(
    ("user_attributes", "expected_code"),
    [({"role": UserRole.DINER}, "forbidden"), ({"role": UserRole.OWNER, "ai_consented_at": None}, "consent_required")],
)
async def test_requires_owner_with_consent(build_client, create_user, user_attributes, expected_code):
    client = build_client(await create_user(**user_attributes))

    response = await client.post("/translate", json=BODY)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


@pytest.mark.parametrize(("request_count", "expected_status"), [(199, 200), (200, 429)])
async def test_allows_200_requests_an_hour(owner_client, owner, insert_row, clock, request_count, expected_status):
    key = TRANSLATION_RATE_LIMIT.build_key(owner.id)
    await insert_row(RateLimitCounter(key=key, request_count=request_count, expires_at=clock.get_time() + WINDOW))

    response = await owner_client.post("/translate", json=BODY)

    assert response.status_code == expected_status
