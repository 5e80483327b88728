import { screen, userEvent } from "@testing-library/react-native";

import { createMessage, renderConversation } from "../testing";

test("typing re-renders no bubble", async () => {
  await renderConversation({ messages: [createMessage({ text: "Is it in stock?" })] });
  // Each render of a bubble creates a new props object for its text.
  const propsBefore = screen.getByText("Is it in stock?").props;

  await userEvent.type(screen.getByLabelText("Message"), "Yes");

  expect(screen.getByText("Is it in stock?").props).toBe(propsBefore);
});

test("a new message re-renders no earlier bubble", async () => {
  const { socket } = await renderConversation({
    messages: [createMessage({ text: "Is it in stock?" })],
  });
  const propsBefore = screen.getByText("Is it in stock?").props;

  await socket.emitEvent({
    data: createMessage({ sequence: 2, text: "Hello?" }),
    type: "message.new",
  });

  await screen.findByText("Hello?");
  expect(screen.getByText("Is it in stock?").props).toBe(propsBefore);
});
