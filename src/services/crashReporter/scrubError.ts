import { ApiError } from "@/api/errors";

const ERROR_NAME = /^[A-Z][A-Za-z]*Error$/;
// Captures the function, the file without its directory or query, the line and the column.
const STACK_FRAME = /^\s+at ([\w$.<>?]+) \(.*?([\w.-]+\.(?:jsbundle|bundle|[jt]sx?))\b.*?:(\d+):(\d+)\)$/gm;

function listStackFrames({ stack = "", message }: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  const frames = stack.replace(message, "").matchAll(STACK_FRAME);
  return Array.from(frames, ([, name, file, line, column]) => `    at ${name} (${file}:${line}:${column})`);
}

/**
 * Returns an error that holds only the type and the stack frames of `thrownValue`. Any message can quote user data,
 * and no pattern can recognize free text, so the message is never copied.
 */
export function scrubError(thrownValue: unknown): Error {
  const isError = thrownValue instanceof Error;
  const name = isError && ERROR_NAME.test(thrownValue.name) ? thrownValue.name : "Error";
  const message = thrownValue instanceof ApiError ? `${name} status=${thrownValue.status}` : name;
  const frames = isError ? listStackFrames(thrownValue) : [];
  return Object.assign(new Error(message), { name, stack: [message, ...frames].join("\n") });
}
