import pytest

from pjata.integrations.scan_results import RecognizedItem
from pjata.scans.jobs import process_scan
from tests.support.images import build_image


class RecordingJobQueue:
    def __init__(self):
        self.scan_ids = []

    def enqueue_task(self, task_name, scan_id, queue):
        self.scan_ids.append(scan_id)


class StubMenuScanner:
    def __init__(self):
        self.items = [
            RecognizedItem(section="Gatime", name="Tavë kosi", description="me mish qengji", price_lek=650),
            RecognizedItem(section="Ëmbëlsira", name="Trileçe", description="", price_lek=None),
        ]
        self.error = None
        self.call_count = 0

    async def scan_menu(self, image_path):
        self.call_count += 1
        assert image_path.is_file()
        if self.error:
            raise self.error
        return self.items


@pytest.fixture(autouse=True)
def job_queue(integrations):
    integrations.job_queue = RecordingJobQueue()
    return integrations.job_queue


@pytest.fixture(autouse=True)
def scanner(integrations):
    integrations.menu_scanner = StubMenuScanner()
    return integrations.menu_scanner


@pytest.fixture
def upload_scan(owner_client, restaurant):

    async def upload(client=owner_client, content=None, **fields):
        files = {"file": ("menu.jpg", content or build_image())}
        return await client.post("/scans", data={"restaurantId": str(restaurant.id)} | fields, files=files)

    return upload


@pytest.fixture
async def scan_id(upload_scan):
    return (await upload_scan()).json()["id"]


@pytest.fixture
def get_scan(owner_client):
    async def get(scan_id):
        return (await owner_client.get(f"/scans/{scan_id}")).json()

    return get


@pytest.fixture
def run_scan(context, get_scan):
    async def run(scan_id):
        await process_scan(context, scan_id)
        return await get_scan(scan_id)

    return run
