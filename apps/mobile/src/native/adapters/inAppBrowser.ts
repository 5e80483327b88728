import { closeBrowser, openBrowser } from "@swan-io/react-native-browser";

import type { InAppBrowser, Links } from "../system";

export function createInAppBrowser(links: Links): InAppBrowser {
  return {
    async openAuthSession(url) {
      let redirectUrl: string | null = null;
      // The link precedes `onClose` on both platforms: Android delivers it before the activity
      // resumes, and the iOS sheet stays open until `closeBrowser`.
      const unsubscribe = links.subscribe((deepLink) => {
        redirectUrl = deepLink;
        closeBrowser();
      });
      try {
        await new Promise<void>((resolve, reject) => {
          openBrowser(url, { dismissButtonStyle: "cancel", onClose: resolve }).catch(reject);
        });
        return redirectUrl;
      } finally {
        unsubscribe();
      }
    },
  };
}
