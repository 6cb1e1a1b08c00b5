"""The outside services that an entry point hands to the API and the worker."""

from dataclasses import dataclass

from pjata.core.clock import Clock, SystemClock
from pjata.core.settings import Settings
from pjata.integrations.assistant_model import AssistantModel, build_assistant_model
from pjata.integrations.geocoder import Geocoder, build_geocoder
from pjata.integrations.job_queue import JobQueue, build_job_queue
from pjata.integrations.mailer import Mailer, build_mailer
from pjata.integrations.menu_scanner import MenuScanner, build_menu_scanner
from pjata.integrations.push_gateway import PushGateway, build_push_gateway
from pjata.integrations.translator import Translator, build_translator


@dataclass
class Integrations:
    clock: Clock
    mailer: Mailer
    geocoder: Geocoder
    push_gateway: PushGateway
    job_queue: JobQueue
    menu_scanner: MenuScanner
    # Both are None when no model endpoint is configured.
    translator: Translator | None
    assistant_model: AssistantModel | None


def build_integrations(settings: Settings) -> Integrations:
    return Integrations(
        clock=SystemClock(),
        mailer=build_mailer(settings),
        geocoder=build_geocoder(settings),
        push_gateway=build_push_gateway(settings),
        job_queue=build_job_queue(settings),
        menu_scanner=build_menu_scanner(settings),
        translator=build_translator(settings),
        assistant_model=build_assistant_model(settings),
    )
