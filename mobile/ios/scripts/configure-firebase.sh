#!/bin/sh
# Xcode build phase: if Firebase's config file exists, bundles it and uploads
# debug symbols to Crashlytics. A project reference would make the file mandatory.
set -eu

config_file="$PROJECT_DIR/GoogleService-Info.plist"
bundled_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$config_file" ]; then
  cp "$config_file" "$bundled_file"
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$config_file"
else
  rm -f "$bundled_file"
  echo "warning: $config_file does not exist, so this build sends no crash reports."
fi
