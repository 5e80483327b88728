#!/bin/sh
# Xcode build phase. A Release build needs an HTTPS API_URL and keeps no cleartext exception.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -qs '^API_URL=https://' "$SRCROOT/../.env.release"; then
  echo "error: API_URL in .env.release must start with https://" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
