"""Chooses the real client where its URL is set, and the stand-in otherwise."""

from dev.settings import DevSettings
from dev.stand_ins.assistant_model import RuleBasedAssistantModel
from dev.stand_ins.clock import OffsetClock
from dev.stand_ins.geocoder import StreetListGeocoder
from dev.stand_ins.mailer import ConsoleMailer
from dev.stand_ins.push_gateway import RecordingPushGateway
from dev.stand_ins.translator import GlossaryTranslator
from pjata.core.clock import SystemClock
from pjata.integrations.assistant_model import build_assistant_model
from pjata.integrations.geocoder import build_geocoder
from pjata.integrations.job_queue import build_job_queue
from pjata.integrations.mailer import build_mailer
from pjata.integrations.menu_scanner import build_menu_scanner
from pjata.integrations.push_gateway import build_push_gateway
from pjata.integrations.registry import Integrations
from pjata.integrations.translator import build_translator


def build_dev_integrations(settings: DevSettings) -> Integrations:
    return Integrations(
        clock=OffsetClock(settings.clock_offset_seconds) if settings.clock_offset_seconds else SystemClock(),
        mailer=build_mailer(settings) if settings.smtp_url else ConsoleMailer(),
        geocoder=build_geocoder(settings) if settings.geocoder_url else StreetListGeocoder(),
        push_gateway=build_push_gateway(settings) if settings.push_gateway_url else RecordingPushGateway(settings),
        job_queue=build_job_queue(settings),
        menu_scanner=build_menu_scanner(settings),
        translator=build_translator(settings) or GlossaryTranslator(),
        assistant_model=build_assistant_model(settings) or RuleBasedAssistantModel(),
    )


def list_stand_in_names(integrations: Integrations) -> list[str]:
    return [name for name, client in vars(integrations).items() if type(client).__module__.startswith("dev.")]
