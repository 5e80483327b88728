import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../native";
import { useShop } from "../../state";
import { type OperationInput, useWriteQueue } from "../../sync";
import { diffProductFields } from "../productChanges";
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  buildUploadOperation,
  type LocalFiles,
} from "../productOperations";
import { listCombinations, listRenames } from "./combinations";
import type { FormPhoto } from "./formValues";
import type { ProductSubmission } from "./productSchema";
import type { EditorSnapshot } from "./useEditorSnapshot";

/** Each function resolves once its operations are stored in the write queue. */
export function useProductWrites({
  blockedOperations,
  initialValues,
  original,
  productId,
}: EditorSnapshot) {
  const { t } = useTranslation();
  const { files } = useServices();
  const shop = useShop();
  const queue = useWriteQueue();
  // persistFile moves a file, so a second attempt to save must reuse the first one's result.
  const persistedFiles = useRef<LocalFiles>({}).current;
  const replacedIds = blockedOperations.map((operation) => operation.id);

  /** Returns the files of new photos, and of photos whose operations are being replaced. */
  async function persistPhotos(photos: FormPhoto[]): Promise<LocalFiles> {
    const localFiles: LocalFiles = {};
    for (const { file, id } of photos) {
      if (file) {
        persistedFiles[id] ??= await files.persistFile(shop.id, file);
      }
      const localFile =
        persistedFiles[id] ??
        blockedOperations.map((operation) => operation.localFiles?.[id]).find(Boolean);
      if (localFile) {
        localFiles[id] = localFile;
      }
    }
    return localFiles;
  }

  function buildOperations(
    { combinations, fields }: ProductSubmission,
    localFiles: LocalFiles,
  ): OperationInput[] {
    const product = { id: productId, name: fields.name };
    const uploads = Object.entries(localFiles).map(([photoId, file]) =>
      buildUploadOperation(t, product, photoId, file),
    );
    if (original === undefined) {
      return [...uploads, buildCreateOperation(t, productId, fields, localFiles)];
    }
    const renames = listRenames(listCombinations(initialValues.options), combinations);
    const { photoIds, ...changes } = diffProductFields(original, fields, renames);
    // The fields go first, so that a failed upload does not delay a new price or stock count.
    const operations =
      Object.keys(changes).length > 0 ? [buildUpdateOperation(t, product, changes)] : [];
    return photoIds
      ? [...operations, ...uploads, buildUpdateOperation(t, product, { photoIds }, localFiles)]
      : operations;
  }

  async function saveProduct(submission: ProductSubmission): Promise<void> {
    const localFiles = await persistPhotos(submission.photos);
    await queue.enqueueOperations(buildOperations(submission, localFiles), replacedIds);
  }

  function deleteProduct(): Promise<void> {
    const deletion = buildDeleteOperation(t, { id: productId, name: initialValues.name });
    return queue.enqueueOperations([deletion], replacedIds);
  }

  return { deleteProduct, saveProduct };
}
