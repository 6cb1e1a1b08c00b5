import { fireEvent, screen } from "@testing-library/react-native";

import { restoreSession } from "@/api/session";
import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { buildErrorResponse } from "@/testing/factories";
import { pressControl } from "@/testing/interactions";
import { createMemoryTokenStorage } from "@/testing/memoryTokenStorage";
import { renderWithProviders } from "@/testing/renderWithProviders";

import { ReportSheet } from "./ReportSheet";

const SENT_MESSAGE = "Thank you. We’ll look into it.";

function buildSheet(props = {}) {
  return <ReportSheet isOpen onClose={jest.fn()} targetType="offer" targetId="offer-1" {...props} />;
}

async function renderFilledSheet() {
  await renderWithProviders(buildSheet());
  await pressControl("Spam or scam", "radio");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "They charged more");
}

beforeEach(() => restoreSession(createMemoryTokenStorage({ accessToken: "access-1", refreshToken: "refresh-1" })));

it("sends the target, the reason and the note", async () => {
  apiMock.onPost("/reports").reply(201, {});
  await renderFilledSheet();

  await pressControl("Send report");

  await screen.findByText(SENT_MESSAGE);
  expect(listRequestBodies("post", "/reports")).toEqual([
    { id: expect.any(String), targetType: "offer", targetId: "offer-1", reason: "spam", note: "They charged more" },
  ]);
});

it("requires a reason", async () => {
  await renderWithProviders(buildSheet());

  await pressControl("Send report");

  expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();
  expect(listRequestBodies("post", "/reports")).toEqual([]);
});

it("retries a timed-out report with the same body, and accepts that it already exists", async () => {
  apiMock.onPost("/reports").timeoutOnce();
  apiMock.onPost("/reports").replyOnce(409, buildErrorResponse("already_exists"));
  await renderFilledSheet();
  await pressControl("Send report");

  await pressControl("Retry");

  await screen.findByText(SENT_MESSAGE);
  const [firstBody, secondBody] = listRequestBodies("post", "/reports");
  expect(secondBody).toEqual(firstBody);
});

it.each([
  ["offer-1", "They charged more"],
  ["offer-2", ""],
])("reopens for targetId=%s with the note %j", async (targetId, expectedNote) => {
  await renderFilledSheet();
  await screen.rerenderAsync(buildSheet({ isOpen: false }));

  await screen.rerenderAsync(buildSheet({ targetId }));

  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue(expectedNote);
});

it("says what moderators will see of an assistant reply", async () => {
  await renderWithProviders(buildSheet({ targetType: "chat_message" }));

  expect(screen.getByText(/will see this reply and the question before it/)).toBeOnTheScreen();
});
