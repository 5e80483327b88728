import { createI18n } from "../../i18n";
import { createShop } from "../../testing";
import { createOrder } from "../testing";
import { formatCourierNote, formatSummary, splitMessage } from "./orderTexts";

const { t } = createI18n("en");
const shop = createShop();

test("the summary lists the lines, delivery, total and recipient", () => {
  expect(formatSummary(t, createOrder(), shop).split("\n")).toEqual([
    "Dara Silk · Order #7",
    "",
    "Silk scarf",
    "2 × $10.80 = $21.60",
    "",
    "Delivery (Phnom Penh): $1.50",
    "Total: $23.10",
    "Payment: Bank transfer",
    "",
    "Phone: 012 345 678",
    "Address: Street 271",
    "",
    "Thank you!",
  ]);
});

test("the summary converts the total at the order's own rate", () => {
  const order = createOrder({ exchangeRate: "4100" });

  const summary = formatSummary(t, order, createShop({ exchangeRate: "4000" }));

  expect(summary).toContain("Total: $23.10 (94,700៛)");
});

test("the summary leaves out the seller's note", () => {
  expect(formatSummary(t, createOrder({ note: "Pays late" }), shop)).not.toContain("Pays late");
});

test.each(["cash", "cash_on_delivery"] as const)(
  "the courier collects the total of an unpaid %s order",
  (paymentMethod) => {
    expect(formatCourierNote(t, createOrder({ paymentMethod }), shop)).toContain("Collect: $23.10");
  },
);

test("the courier collects nothing from a customer who pays by transfer", () => {
  const note = formatCourierNote(t, createOrder({ paymentMethod: "bank_transfer" }), shop);

  expect(note).toMatch(/Pays by bank transfer\. Nothing to collect\.$/);
});

test("the courier collects nothing for a paid order", () => {
  const note = formatCourierNote(t, createOrder({ paymentMethod: "cash", status: "paid" }), shop);

  expect(note).toContain("Already paid. Nothing to collect.");
});

test("a text over the channel's limit is split between lines", () => {
  expect(splitMessage("one\ntwo\nthree", 7)).toEqual(["one\ntwo", "three"]);
});
