import pytest

from dev.settings import DevSettings


@pytest.mark.parametrize(
    "name",
    ["smtp_url", "broker_url", "geocoder_url", "push_gateway_url", "llm_base_url", "llm_model", "llm_vision_model"],
)
def test_force_stand_ins_ignores_service_setting(name):
    settings = DevSettings(_env_file=None, force_stand_ins=True, **{name: "real-service"})

    assert getattr(settings, name) != "real-service"
