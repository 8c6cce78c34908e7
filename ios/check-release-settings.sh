#!/bin/sh
# Xcode runs this before it bundles the JavaScript.
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

cd "$SRCROOT/.."
api_url=$("$NODE_BINARY" --env-file=.env --env-file-if-exists=.env.local -p process.env.API_URL)

case "$api_url" in
  "https://$IOS_LINK_HOST" | "https://$IOS_LINK_HOST"[:/]*) ;;
  https://*)
    echo "error: IOS_LINK_HOST = $IOS_LINK_HOST must be the host of API_URL = $api_url" >&2
    exit 1
    ;;
  *)
    echo "error: API_URL = $api_url must use https in a release build" >&2
    exit 1
    ;;
esac
