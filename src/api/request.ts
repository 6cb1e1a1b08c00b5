// Typed calls: the method and path select the parameter, body and response types from the generated schema.
import type { AxiosRequestConfig } from "axios";

import { sendAuthorizedRequest, sendRequest } from "./client";
import type { paths } from "./schema";

type Method = "get" | "post" | "put" | "patch" | "delete";
type PathWith<M extends Method> = { [P in keyof paths]: paths[P][M] extends object ? P : never }[keyof paths];
type Json<Value> = { content: { "application/json": Value } };

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, "header" | "cookie">
  : never;

type BodyOf<Operation> = Operation extends { requestBody?: Json<infer Body> } ? { body?: Body } : { body: FormData };

type ResponseOf<Operation> = Operation extends {
  responses: { 200: Json<infer Data> } | { 201: Json<infer Data> } | { 202: Json<infer Data> };
}
  ? Data
  : void;

type InputOf<Operation> = ParametersOf<Operation> & BodyOf<Operation>;

export type QueryOf<P extends PathWith<"get">> = NonNullable<paths[P]["get"]["parameters"]["query"]>;

interface RequestOptions extends Pick<AxiosRequestConfig, "signal" | "timeout" | "onUploadProgress"> {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildConfig(
  method: Method,
  template: string,
  { path, query, body, ...config }: RequestOptions,
): AxiosRequestConfig {
  const url = template.replace(/{(\w+)}/g, (_match, name: string) => encodeURIComponent(path?.[name] ?? ""));
  return { ...config, method, url, params: query, data: body };
}

/** Calls a route that needs no account, without a token. */
export function callPublicApi<M extends Method, P extends PathWith<M>>(
  method: M,
  template: P,
  options: InputOf<paths[P][M]> & Pick<RequestOptions, "signal">,
): Promise<ResponseOf<paths[P][M]>> {
  return sendRequest(buildConfig(method, template, options));
}

/** Calls a route as the signed-in user. Signing out aborts the call. */
export function callPrivateApi<M extends Method, P extends PathWith<M>>(
  method: M,
  template: P,
  options: InputOf<paths[P][M]> & Pick<RequestOptions, "timeout" | "onUploadProgress">,
): Promise<ResponseOf<paths[P][M]>> {
  return sendAuthorizedRequest(buildConfig(method, template, options));
}
