import { screen } from "@testing-library/react-native";

import { createConversation, createPage, fillField, neverRespond } from "../../testing";
import { renderOrderScreen } from "../testing";
import { CustomerPicker } from "./CustomerPicker";

const { customer } = createConversation();
const conversation = createConversation({ customer: { ...customer, phone: "+85512345678" } });

test.each(["SOK", "012 345", "០១២៣៤៥៦៧៨"])(
  "finds a customer in the saved inbox by '%s'",
  async (search) => {
    await renderOrderScreen(CustomerPicker, {
      routes: { "GET /conversations": createPage([conversation]), "GET /customers": neverRespond },
    });

    await fillField("Search name or phone", search);

    expect(await screen.findByText("Sokha")).toBeOnTheScreen();
  },
);
