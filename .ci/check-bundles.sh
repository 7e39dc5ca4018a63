#!/usr/bin/env bash
# Builds the iOS and Android release bundles, checks their sources, and compiles them for Hermes.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

case "$(uname -sm)" in
  'Linux x86_64') hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
  Darwin*) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc= ;;
esac

for platform in ios android; do
  bundle="$output_directory/$platform.js"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory"
  npx tsx dev/scripts/checkBundleSources.ts "$bundle.map"
  if [ -n "$hermesc" ]; then
    "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle"
    echo "$platform: $(wc -c <"$bundle.hbc") bytes of Hermes bytecode"
  else
    echo "$platform: not compiled, because hermes-compiler has no binary for $(uname -sm)"
  fi
done
