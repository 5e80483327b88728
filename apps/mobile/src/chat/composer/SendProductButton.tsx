import Package from "lucide-react-native/icons/package";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, showToast } from "../../design";
import { formatProductCaption, ProductPickerSheet } from "../../products";
import type { ProductResponse } from "../../protocol";
import { useIsOnline, useShop } from "../../state";
import { useQueuedOperations } from "../../sync";
import { useSendMessage } from "../outbox/hooks";

interface SendProductButtonProps {
  conversationId: string;
}

function getCoverPhoto({ photoIds: [id], photoUrls: [url], thumbnailUrls }: ProductResponse) {
  return id && url ? { id, thumbnailUrl: thumbnailUrls[0], url } : null;
}

export function SendProductButton({ conversationId }: SendProductButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shop = useShop();
  const queuedOperations = useQueuedOperations();
  const sendMessage = useSendMessage(conversationId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function sendProduct(product: ProductResponse) {
    const media = getCoverPhoto(product);
    if (queuedOperations.some(({ entityId }) => entityId === media?.id)) {
      showToast(t("chat.productPhotoNotSynced"), "warning");
      return;
    }
    setIsSheetVisible(false);
    const text = formatProductCaption(product, shop);
    void sendMessage({ kind: media ? "image" : "text", media, text });
  }

  return (
    <>
      <Chip
        aria-label={t("chat.shareProduct")}
        disabled={!isOnline}
        icon={Package}
        label={t("chat.product")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ProductPickerSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={sendProduct}
        title={t("chat.shareProduct")}
      />
    </>
  );
}
