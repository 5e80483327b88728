import { fireEventAsync, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { FakeApi, FakeRoutes } from "./fakeApi";

export async function pressControl(role: "button" | "radio" | "tab", name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the first request to `route`, and returns its body. */
export function findRequestBody(api: FakeApi, route: keyof FakeRoutes) {
  return waitFor(() => {
    const [request] = api.getRequests(route);
    if (request === undefined) {
      throw new Error(`no request matches route '${route}'`);
    }
    return request.body;
  });
}
