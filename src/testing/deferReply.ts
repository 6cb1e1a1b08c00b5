import { act } from "@testing-library/react-native";

/** Leaves the requests of `routeHandler` unanswered until the returned function is called with the response. */
export function deferReply(routeHandler) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  routeHandler.reply(() => response);
  return (status, body) => act(async () => resolveResponse([status, body]));
}
