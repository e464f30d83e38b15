#!/bin/sh
# Xcode build phase: lets a debug build reach Metro and the development server
# over HTTP. Release builds keep App Transport Security without exceptions.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist"
fi
