const path = require("node:path");

const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

/** The asset URL of a hoisted package loses its `/assets/../../` prefix to URL normalisation. */
function rewriteHoistedAssetUrl(url) {
  if (!url.startsWith("/node_modules/")) {
    return url;
  }
  return `/assets/?unstable_path=../..${url.replace("?", "&")}`;
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, "../../node_modules")],
  server: { rewriteRequestUrl: rewriteHoistedAssetUrl },
});
