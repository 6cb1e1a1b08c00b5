import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Category } from "@/api/categories";
import type { RestaurantSummary } from "@/api/discovery";
import { createFollow, deleteFollow, type Follows, listFollows } from "@/api/follows";
import { queryScopes } from "@/api/queryClient";
import { useIsSignedIn } from "@/stores/authStore";
import { useOrigin } from "@/stores/locationStore";

const FOLLOWS_KEY = [...queryScopes.account, "follows"];

export type FollowTarget = { type: "restaurant"; entity: RestaurantSummary } | { type: "category"; entity: Category };

interface FollowChange {
  target: FollowTarget;
  isFollowed: boolean;
}

/** Has no data for a guest. */
export function useFollowsQuery(): UseQueryResult<Follows> {
  const origin = useOrigin();
  const isSignedIn = useIsSignedIn();
  return useQuery({
    queryKey: [...FOLLOWS_KEY, origin],
    queryFn: () => listFollows(origin),
    enabled: isSignedIn,
    placeholderData: isSignedIn ? keepPreviousData : undefined,
  });
}

export function countFollows(follows: Follows | undefined): number {
  return follows ? follows.restaurants.length + follows.categories.length : 0;
}

function setMembership<Entity extends { id: string }>(entities: Entity[], entity: Entity, isMember: boolean): Entity[] {
  const otherEntities = entities.filter(({ id }) => id !== entity.id);
  return isMember ? [...otherEntities, entity] : otherEntities;
}

function applyFollowChange(follows: Follows, { target, isFollowed }: FollowChange): Follows {
  return target.type === "restaurant"
    ? { ...follows, restaurants: setMembership(follows.restaurants, target.entity, isFollowed) }
    : { ...follows, categories: setMembership(follows.categories, target.entity, isFollowed) };
}

async function sendFollowChange({ target, isFollowed }: FollowChange): Promise<void> {
  const sendRequest = isFollowed ? createFollow : deleteFollow;
  await sendRequest({ targetType: target.type, targetId: target.entity.id });
}

/** Updates the follows optimistically, and rolls back on failure. */
export function useFollowMutation(): UseMutationResult<void, Error, FollowChange> {
  const queryClient = useQueryClient();
  const filters = { queryKey: FOLLOWS_KEY };

  function updateCache(change: FollowChange): void {
    queryClient.setQueriesData<Follows>(filters, (follows) => follows && applyFollowChange(follows, change));
  }

  return useMutation({
    mutationKey: FOLLOWS_KEY,
    mutationFn: sendFollowChange,
    // One at a time, so that an Undo cannot overtake its unfollow.
    scope: { id: "follows" },
    async onMutate(change) {
      await queryClient.cancelQueries(filters);
      updateCache(change);
    },
    onError: (_error, change) => updateCache({ ...change, isFollowed: !change.isFollowed }),
    onSettled() {
      // An earlier refetch would overwrite the changes that are still pending.
      const isLastChange = queryClient.isMutating({ mutationKey: FOLLOWS_KEY }) === 1;
      if (isLastChange) void queryClient.invalidateQueries(filters);
    },
  });
}
