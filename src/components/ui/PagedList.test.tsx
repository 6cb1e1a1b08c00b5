import Ionicons from "@expo/vector-icons/Ionicons";
import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl, Text } from "react-native";

import { listOffers } from "@/api/discovery";
import { cursorPaging, flattenPages } from "@/api/queryClient";
import { apiMock } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { pressControl } from "@/testing/interactions";
import { renderWithProviders } from "@/testing/renderWithProviders";

import { PagedList } from "./PagedList";

function TextList() {
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ["texts"],
    queryFn: ({ pageParam }) => listOffers({ cursor: pageParam }),
    initialData: { pages: [{ items: ["first"], nextCursor: "2" }], pageParams: [null] },
    select: flattenPages,
  });
  // The list holds filler rows, so that it never reaches its end by itself.
  return (
    <>
      <Text aria-busy={query.isRefetching}>{query.data.join(", ")}</Text>
      <PagedList query={query} data={Array(100).fill("row")} renderItem={() => null} />
    </>
  );
}

function matchPageRequest(cursor) {
  return apiMock.onGet("/offers", { params: { cursor } });
}

async function reachListEnd() {
  await act(async () => void screen.UNSAFE_getByType(FlashList.type).props.onEndReached());
}

// Otherwise the first icon loads the font itself, and sets state outside `act`.
beforeAll(() => Ionicons.loadFont());

beforeEach(async () => {
  apiMock.resetHandlers();
  await renderWithProviders(<TextList />);
});

it("loads the next page after a refetch in flight, and keeps the result of both", async () => {
  const replyToRefetch = deferReply(matchPageRequest(null));
  matchPageRequest("2").reply(200, { items: ["second"], nextCursor: null });
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByRole("text", { busy: true });

  await reachListEnd();
  await replyToRefetch(200, { items: ["refetched"], nextCursor: "2" });

  expect(await screen.findByText("refetched, second")).toBeOnTheScreen();
});

it("loads a failed page again on Retry", async () => {
  matchPageRequest("2").replyOnce(503);
  matchPageRequest("2").replyOnce(200, { items: ["second"], nextCursor: null });
  await reachListEnd();

  await pressControl("Retry");

  expect(await screen.findByText("first, second")).toBeOnTheScreen();
});
