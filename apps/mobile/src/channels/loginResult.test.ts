import { parseLoginResult } from "./loginResult";

test.each([
  ["mouy://channels/messenger?linkToken=a-B_1", { linkToken: "a-B_1" }],
  ["mouy://channels/messenger?linkToken=a-B_1#_=_", { linkToken: "a-B_1" }],
  ["mouy://channels/messenger?error=permission_declined", { failure: "permission_declined" }],
  ["mouy://channels/messenger?error=newer_code", { failure: "provider_unavailable" }],
  ["mouy://conversations/1", null],
  [null, null],
])("parses %s", (url, expected) => {
  expect(parseLoginResult(url)).toEqual(expected);
});
