import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createDashboard } from "../dashboard/testing";
import { SyncProvider } from "../sync";
import {
  failConnection,
  neverRespond,
  pressButton,
  pressControl,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { DashboardScreen } from "./DashboardScreen";

const dashboard = createDashboard();

function renderDashboard(options: RenderOptions = {}) {
  const routes = { "GET /dashboard": dashboard };
  return renderScreen(DashboardScreen, { routes, wrapper: SyncProvider, ...options });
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

    await pressControl("radio", "Today");

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  },
);

test("choosing a period loads its figures", async () => {
  const { api } = await renderDashboard();
  api.setRoute("GET /dashboard", { ...dashboard, paidSalesTotal: "1250.00" });

  await pressControl("radio", "30 days");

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

test("a pull shows its spinner until the figures arrive", async () => {
  const { api } = await renderDashboard();
  await screen.findByText("$35.10");
  api.setRoute("GET /dashboard", neverRespond);

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true));
});
