import { parseCode } from "./parseCode";

it.each([
  ["12", "12"],
  ["123456", "123456"],
  ["123 456", "123456"],
  [" 123-456\n", "123456"],
  ["1 2 3 4 5 6", "123456"],
  ["\u200e123\u00a0456", "123456"],
  ["98123 456", "123456"],
  ["Valid for 10 minutes: 123456.", "123456"],
  ["123456. 10 minutes", "123456"],
  ["code", ""],
])("parses %j as %j", (text, expectedCode) => {
  expect(parseCode(text)).toBe(expectedCode);
});
