pytest_plugins = [
    "tests.support.application",
    "tests.support.database",
    "tests.support.database_proxy",
    "tests.support.factories",
    "tests.support.network",
]
