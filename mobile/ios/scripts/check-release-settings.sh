#!/bin/sh
# Xcode build phase: stops a release build that has no HTTPS server address.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "${KIKIR_SERVER_URL:-}" in
  https://?*) ;;
  *)
    echo "error: KIKIR_SERVER_URL must be an https:// URL in a release build, but is '${KIKIR_SERVER_URL:-}'. See docs/phone-builds.md." >&2
    exit 1
    ;;
esac
