import type { Coordinates } from "@/constants/geography";

import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type Follows = Schemas["FollowingRead"];

export function listFollows(origin: Coordinates): Promise<Follows> {
  return callPrivateApi("get", "/follows", { query: origin });
}

export function createFollow(target: Schemas["FollowTarget"]): Promise<Schemas["FollowRead"]> {
  return callPrivateApi("post", "/follows", { body: target });
}

export function deleteFollow(target: Schemas["FollowTarget"]): Promise<void> {
  return callPrivateApi("delete", "/follows", { query: target });
}
