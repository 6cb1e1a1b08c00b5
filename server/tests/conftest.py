import gc

pytest_plugins = [
    "tests.support.application",
    "tests.support.database",
    "tests.support.database_proxy",
    "tests.support.factories",
    "tests.support.network",
]


def pytest_collection_finish():
    # Otherwise each full garbage collection scans every imported module and collected test again.
    gc.freeze()
