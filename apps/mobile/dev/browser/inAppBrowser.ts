import type { InAppBrowser } from "../../src/native";

const SHEET_HTML = `
  <form method="dialog"><button style="height: 48px; width: 100%">Close</button></form>
  <iframe title="Browser sheet" style="border: 0; height: 80vh; width: 85vw"></iframe>`;

/** Loads the page through `authSessionProxy.mts`, so that the frame's address is readable. */
export const inAppBrowser: InAppBrowser = {
  openAuthSession(url) {
    const dialog = document.body.appendChild(document.createElement("dialog"));
    dialog.style.padding = "0";
    dialog.innerHTML = SHEET_HTML;

    const frame = dialog.querySelector("iframe") as HTMLIFrameElement;
    const { pathname, search } = new URL(url);
    frame.src = pathname + search;
    frame.addEventListener("load", () => {
      const deepLink = new URLSearchParams(frame.contentWindow?.location.search).get("deepLink");
      if (deepLink !== null) {
        dialog.close(deepLink);
      }
    });

    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener("close", () => {
        dialog.remove();
        resolve(dialog.returnValue || null);
      });
    });
  },
};
