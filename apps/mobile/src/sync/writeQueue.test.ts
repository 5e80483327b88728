import { createFakeFileStore, createFakeStorage } from "../testing";
import { createOperationInput, createQueue, getOperation, listTitles } from "./testing";
import { loadWriteQueue } from "./writeQueue";

const localFiles = {
  photo: { mimeType: "image/jpeg", name: "photo.jpg", uri: "file:///photo.jpg" },
};
const creation = createOperationInput("creation", { entityId: "scarf", isCreation: true });
const edit = createOperationInput("edit", { entityId: "scarf" });
const sale = createOperationInput("sale", {
  dependsOn: ["scarf"],
  entityId: "order",
  isCreation: true,
});
const payment = createOperationInput("payment", { entityId: "order" });
const unrelated = createOperationInput("unrelated");

test("restores its operations in order after a restart", async () => {
  const { files, storage } = await createQueue([creation, edit]);

  const restartedQueue = await loadWriteQueue(storage, files);

  expect(listTitles(restartedQueue)).toEqual(["creation", "edit"]);
});

test("keeps both of two operations that are enqueued at once", async () => {
  const { queue } = await createQueue();

  await Promise.all([queue.enqueueOperations([creation]), queue.enqueueOperations([edit])]);

  expect(listTitles(queue)).toEqual(["creation", "edit"]);
});

test("refuses an operation that it cannot store", async () => {
  const { queue, storage } = await createQueue();
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("disk is full"));

  await expect(queue.enqueueOperations([creation])).rejects.toThrow("disk is full");

  expect(listTitles(queue)).toEqual([]);
});

test("refuses to load another format version", async () => {
  const storage = createFakeStorage({ writeQueue: '{"version": 2, "operations": []}' });

  await expect(loadWriteQueue(storage, createFakeFileStore())).rejects.toThrow(
    "format version 2, expected 1",
  );
});

test("discards the dependants of a creation with it", async () => {
  const { queue } = await createQueue([creation, edit, sale, payment, unrelated]);

  await queue.discardOperation(getOperation(queue, "creation"));

  expect(listTitles(queue)).toEqual(["unrelated"]);
});

test("discards an edit alone", async () => {
  const { queue } = await createQueue([edit, { ...edit, title: "second edit" }, sale]);

  await queue.discardOperation(getOperation(queue, "edit"));

  expect(listTitles(queue)).toEqual(["second edit", "sale"]);
});

test("orders the dependants of a replaced operation after its correction", async () => {
  const { queue } = await createQueue([creation, sale, payment, unrelated]);

  await queue.enqueueOperations(
    [{ ...creation, title: "correction" }],
    [getOperation(queue, "creation").id],
  );

  expect(listTitles(queue)).toEqual(["unrelated", "correction", "sale", "payment"]);
});

test("keeps a file while another operation lists it", async () => {
  const { files, queue } = await createQueue([
    { ...creation, localFiles },
    { ...edit, localFiles },
  ]);

  await queue.removeOperation(getOperation(queue, "creation").id);

  expect([...files.deletedUris]).toEqual([]);
});

test("deletes a file with the last operation that lists it", async () => {
  const { files, queue } = await createQueue([{ ...creation, localFiles }]);

  await queue.removeOperation(getOperation(queue, "creation").id);

  expect([...files.deletedUris]).toEqual(["file:///photo.jpg"]);
});

test("a restart retries an operation that failed through a server fault", async () => {
  const { files, queue, storage } = await createQueue([createOperationInput("sale")]);
  const failure = { code: "internal_error", isTransient: true } as const;
  await queue.setFailure(getOperation(queue, "sale").id, failure);

  const restartedQueue = await loadWriteQueue(storage, files);

  expect(getOperation(restartedQueue, "sale").failure).toBeUndefined();
});
