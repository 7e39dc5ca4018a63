#!/usr/bin/env bash
# Fails if the migrations, the OpenAPI file or the app's API types are behind the server's code.
set -euo pipefail
cd "$(dirname "$0")/.."

poetry -C server run python -m dev.check_migrations

npm run --silent generate:api
if ! git diff --exit-code --stat -- server/openapi.json src/services/schema.generated.ts; then
  echo 'These files are out of date: commit the result of `npm run generate:api`.' >&2
  exit 1
fi
