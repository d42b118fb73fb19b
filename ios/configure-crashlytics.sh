#!/bin/sh
# An Xcode build phase. Without the Firebase configuration file the app builds with crash reports off.
set -e

configuration_file="$SRCROOT/Paguro/GoogleService-Info.plist"
[ -f "$configuration_file" ] || exit 0

cp "$configuration_file" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
if [ "$CONFIGURATION" = Release ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$configuration_file"
fi
