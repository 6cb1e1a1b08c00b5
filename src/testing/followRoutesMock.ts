import { apiMock } from "./apiMock";
import { buildRestaurant, GRILL, PIZZA } from "./factories";

/** Answers the follow routes from the returned set of followed ids. */
export function mockFollowRoutes(initialIds = []) {
  const followedIds = new Set(initialIds);
  const isFollowed = ({ id }) => followedIds.has(id);

  apiMock
    .onGet("/follows")
    .reply(() => [
      200,
      { restaurants: [buildRestaurant()].filter(isFollowed), categories: [PIZZA, GRILL].filter(isFollowed) },
    ]);
  apiMock.onPost("/follows").reply((request) => {
    followedIds.add(JSON.parse(request.data).targetId);
    return [201, {}];
  });
  apiMock.onDelete("/follows").reply((request) => {
    followedIds.delete(request.params.targetId);
    return [204];
  });
  return followedIds;
}
