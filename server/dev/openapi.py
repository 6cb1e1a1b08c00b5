"""Prints the OpenAPI document: `python -m dev.openapi`."""

import json

from dev.integrations import build_dev_integrations
from dev.settings import DevSettings
from pjata.app import create_app

if __name__ == "__main__":
    settings = DevSettings()
    print(json.dumps(create_app(settings, build_dev_integrations(settings)).openapi(), indent=2))
