#!/bin/sh
# Xcode's bundling phase runs this with .xcode.env and .xcode.env.local loaded.
set -e

if [ "$CONFIGURATION" = "Release" ] && [ "${HINOWA_API_URL#https://}" = "$HINOWA_API_URL" ]; then
  echo "error: HINOWA_API_URL must be an https:// address, received \"$HINOWA_API_URL\". Export it in ios/.xcode.env.local." >&2
  exit 1
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
