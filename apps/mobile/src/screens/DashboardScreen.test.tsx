import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { DashboardResponse } from "../protocol";
import { SyncProvider } from "../sync";
import { failConnection, type RenderOptions, renderScreen } from "../testing";
import { DashboardScreen } from "./DashboardScreen";

const dashboard: DashboardResponse = {
  conversationCount: 4,
  dailySales: [
    { date: "2020-01-06", orderCount: 2, total: "23.10" },
    { date: "2020-01-07", orderCount: 0, total: "0" },
    { date: "2020-01-08", orderCount: 1, total: "12.00" },
  ],
  generatedAt: "2020-01-08T05:00:00Z",
  orderCounts: { cancelled: 0, confirmed: 1, paid: 3, pending: 2 },
  paidOrderCount: 3,
  paidSalesTotal: "35.10",
  period: "7d",
  receivedMessageCount: 19,
  topProducts: [{ name: "Silk scarf", productId: "product-1", qty: 3, total: "33.60" }],
};

function renderDashboard(options: RenderOptions = {}) {
  const routes = { "GET /dashboard": dashboard };
  return renderScreen(DashboardScreen, { routes, wrapper: SyncProvider, ...options });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

test.each(["$35.10", "Silk scarf", "3 sold", "19"])("shows %s", async (text) => {
  await renderDashboard();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("tapping a bar shows that day's sales", async () => {
  await renderDashboard();

  await pressButton(/^6 Jan/);

  expect(screen.getByText("$23.10")).toBeOnTheScreen();
});

test("the arrow steps to a day without sales", async () => {
  await renderDashboard();

  await pressButton("Previous day");

  expect(screen.getByText("7 Jan 2020 · 0 orders")).toBeOnTheScreen();
});

test("a period without sales still has a chart", async () => {
  const dailySales = dashboard.dailySales.map((day) => ({ ...day, orderCount: 0, total: "0" }));
  const emptyDashboard = { ...dashboard, dailySales, paidOrderCount: 0, paidSalesTotal: "0" };

  await renderDashboard({ routes: { "GET /dashboard": emptyDashboard } });

  expect(await screen.findByRole("button", { name: "6 Jan 2020: $0.00" })).toBeOnTheScreen();
});

test.each(["6 Jan 2020: $23.10", "8 Jan 2020: $40.00"])(
  "the chart of Today has the bar %s",
  async (name) => {
    const dailySales = [{ date: "2020-01-08", orderCount: 2, total: "40.00" }];
    const today = { ...dashboard, dailySales, period: "today" };
    await renderDashboard({
      routes: { "GET /dashboard": ({ query }) => (query.period === "today" ? today : dashboard) },
    });

    await userEvent.press(screen.getByRole("radio", { name: "Today" }));

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  },
);

test("choosing a period loads its figures", async () => {
  const { api } = await renderDashboard();
  api.setRoute("GET /dashboard", { ...dashboard, paidSalesTotal: "1250.00" });

  await userEvent.press(screen.getByRole("radio", { name: "30 days" }));

  expect(await screen.findByText("$1,250.00")).toBeOnTheScreen();
});

test("a status count opens those orders", async () => {
  const { getCurrentRoute } = await renderDashboard();

  await pressButton("Confirmed: 1");

  expect(getCurrentRoute().params).toEqual({ params: { status: "confirmed" }, screen: "Orders" });
});

test("Retry loads the figures after a failure", async () => {
  const { api } = await renderDashboard({ routes: { "GET /dashboard": failConnection } });
  api.setRoute("GET /dashboard", dashboard);

  await pressButton("Retry");

  expect(await screen.findByText("$35.10")).toBeOnTheScreen();
});

test("shows the last figures after an offline restart", async () => {
  const { services, unmount } = await renderDashboard();
  await waitFor(
    () => expect([...services.keyValueStorage.values.values()].join()).toContain("35.10"),
    { timeout: 5000 },
  );
  await unmount();
  services.network.setOnline(false);

  await renderDashboard({ routes: { "GET /dashboard": failConnection }, services });

  expect(screen.getByText("$35.10")).toBeOnTheScreen();
});
