import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type User = Schemas["UserRead"];
export type UserUpdate = Schemas["UserUpdate"];

export function getUser(): Promise<User> {
  return callPrivateApi("get", "/me", {});
}

export function updateUser(body: UserUpdate): Promise<User> {
  return callPrivateApi("patch", "/me", { body });
}
