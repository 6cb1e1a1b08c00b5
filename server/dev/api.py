"""Development API entry point: `python -m dev.api`."""

import sys
from email.utils import format_datetime

import structlog
import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.base import RequestResponseEndpoint

from dev.integrations import build_dev_integrations, list_stand_in_names
from dev.router import router as dev_router
from dev.settings import DevSettings
from pjata.app import create_app


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    # A line per request would bury the sign-in codes.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    integrations = build_dev_integrations(settings)
    print(f"API on port {settings.api_port}")
    print(f"Active stand-ins: {', '.join(list_stand_in_names(integrations)) or 'none'}", flush=True)
    app = create_app(settings, integrations)
    app.include_router(dev_router)

    @app.middleware("http")
    async def set_date_header(request: Request, call_next: RequestResponseEndpoint) -> Response:
        """The app sets its clock from this header, so it must follow the injected clock."""
        response = await call_next(request)
        response.headers["Date"] = format_datetime(integrations.clock.get_time(), usegmt=True)
        return response

    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After"],
    )
    return app


def main() -> None:
    settings = DevSettings()
    should_reload = "--reload" in sys.argv
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        reload=should_reload,
        reload_dirs=["pjata", "dev"] if should_reload else None,
        access_log=False,
        date_header=False,
        log_level="warning",
    )


if __name__ == "__main__":
    main()
