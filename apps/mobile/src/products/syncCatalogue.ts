import type { QueryFunctionContext } from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../api";
import { type Catalogue, CATALOGUE_QUERY_KEY, EMPTY_CATALOGUE, mergeChanges } from "./catalogue";

const PAGE_SIZE = 200;
// Photo URLs expire after 23 to 30 days, and `changedSince` renews only those of changed products.
const DOWNLOAD_INTERVAL_MS = 14 * 24 * 60 * 60 * 1000;

/** Stores each page as it arrives, so the list fills at once and an interrupted download resumes. */
export async function syncCatalogue(
  api: ApiClient,
  { client, signal }: QueryFunctionContext,
): Promise<Catalogue> {
  const getCatalogue = () => client.getQueryData<Catalogue>(CATALOGUE_QUERY_KEY) ?? EMPTY_CATALOGUE;
  const updateCatalogue = (fields: Partial<Catalogue>) =>
    client.setQueryData(CATALOGUE_QUERY_KEY, { ...getCatalogue(), ...fields });

  async function mergePage(cursor: string | null, changedSince?: string) {
    const query = { changedSince, cursor, limit: PAGE_SIZE };
    const page = await unwrapData(api.GET("/products", { params: { query }, signal }));
    client.setQueryData(CATALOGUE_QUERY_KEY, mergeChanges(getCatalogue(), page));
    return page;
  }

  async function fetchChanges(changedSince: string) {
    const firstPage = await mergePage(null, changedSince);
    let cursor = firstPage.nextCursor;
    while (cursor !== null) {
      cursor = (await mergePage(cursor, changedSince)).nextCursor;
    }
    // Without changes the old cursor stays valid, and the catalogue need not be stored again.
    if (firstPage.items.length > 0 || firstPage.deletedIds.length > 0) {
      updateCatalogue({ syncCursor: firstPage.syncCursor });
    }
  }

  async function startDownload() {
    const firstPage = await mergePage(null);
    updateCatalogue({
      downloadCursor: firstPage.nextCursor,
      downloadedAt: Date.now(),
      syncCursor: getCatalogue().syncCursor ?? firstPage.syncCursor,
    });
  }

  const { downloadedAt, syncCursor } = getCatalogue();
  if (syncCursor !== null) {
    await fetchChanges(syncCursor);
  }
  if (Date.now() - downloadedAt > DOWNLOAD_INTERVAL_MS) {
    await startDownload();
  }
  while (getCatalogue().downloadCursor !== null) {
    const page = await mergePage(getCatalogue().downloadCursor);
    updateCatalogue({ downloadCursor: page.nextCursor });
  }
  return getCatalogue();
}
