import { createQueryClient } from "./queryClient";
import { updateQueryData } from "./queryData";

const queryKey = ["messages"];
const addMessage = (ids: string[]) => [...new Set([...ids, "message-2"])];

test("an update survives a response that was already in flight", async () => {
  const queryClient = createQueryClient();
  const fetching = queryClient.prefetchQuery({ queryFn: async () => ["message-1"], queryKey });

  updateQueryData(queryClient, queryKey, addMessage);
  await fetching;

  expect(queryClient.getQueryData(queryKey)).toEqual(["message-1", "message-2"]);
});

test("an update does not cancel a pending refetch", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, ["message-1"]);
  await queryClient.invalidateQueries({ queryKey });

  updateQueryData(queryClient, queryKey, addMessage);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test("an update does not create a query", () => {
  const queryClient = createQueryClient();

  updateQueryData(queryClient, queryKey, addMessage);

  expect(queryClient.getQueryState(queryKey)).toBeUndefined();
});
