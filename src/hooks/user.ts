import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { queryScopes } from "@/api/queryClient";
import { getUser, updateUser, type User, type UserUpdate } from "@/api/user";
import { useIsSignedIn } from "@/stores/authStore";

const USER_KEY = [...queryScopes.account, "user"];

/** Has no data for a guest. */
export function useUserQuery(): UseQueryResult<User> {
  return useQuery({ queryKey: USER_KEY, queryFn: getUser, enabled: useIsSignedIn() });
}

export function useUpdateUserMutation(): UseMutationResult<User, Error, UserUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    // One at a time, so that an older response cannot overwrite a newer one.
    scope: { id: "user" },
    async onSuccess(user) {
      // A read that started before the update would bring the old values back.
      await queryClient.cancelQueries({ queryKey: USER_KEY });
      queryClient.setQueryData(USER_KEY, user);
    },
  });
}
