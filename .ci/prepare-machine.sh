# Functions for .ci/run. Each one installs or starts only what is missing.

TOOLS_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/kitcall-ci"

has_command() {
  command -v "$1" >/dev/null
}

run_as_root() {
  if [ "$(id -u)" = 0 ]; then "$@"; else sudo "$@"; fi
}

install_system_packages() {
  local packages=()
  has_command chromium || packages+=(chromium)
  has_command redis-server || packages+=(redis-server)
  has_command pg_ctlcluster || packages+=(postgresql)
  has_command python3 || packages+=(python3 python3-venv)
  if [ "${#packages[@]}" -gt 0 ]; then
    run_as_root apt-get update -qq
    run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}"
  fi
}

has_supported_node() {
  has_command node && node --eval '
    const minimum = require("./package.json").engines.node.replace(">=", "");
    process.exit(process.versions.node.localeCompare(minimum, "en", {numeric: true}) < 0 ? 1 : 0);'
}

install_node() {
  if ! has_supported_node; then
    local prefix="$TOOLS_DIRECTORY/node-$(cat .nvmrc)"
    [ -x "$prefix/bin/node" ] ||
      micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge "nodejs=$(cat .nvmrc)"
    export PATH="$prefix/bin:$PATH"
  fi
  node --version
}

install_poetry() {
  if ! has_command poetry; then
    local prefix="$TOOLS_DIRECTORY/poetry"
    python3 -m venv "$prefix"
    "$prefix/bin/pip" install --quiet 'poetry>=2.2,<3'
    export PATH="$PATH:$prefix/bin"
  fi
  poetry --version
}

# Without DATABASE_URL or REDIS_URL, the tests use this machine's services on their standard ports.
start_services() {
  if [ -z "${DATABASE_URL:-}" ]; then
    start_postgresql
  fi
  if [ -z "${REDIS_URL:-}" ] && ! redis-cli ping >/dev/null 2>&1; then
    redis-server --daemonize yes --bind 127.0.0.1 --save '' --dir "${TMPDIR:-/tmp}"
  fi
}

start_postgresql() {
  local version
  version="$(ls /etc/postgresql | sort --version-sort | tail -n 1)"
  pg_isready --quiet --host=127.0.0.1 ||
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$version" main start
  if psql --host=127.0.0.1 --username=postgres --no-password --command='' 2>/dev/null; then
    return
  fi
  # Debian's default cluster asks for a password, so the tests get a cluster of their own.
  [ -d "/etc/postgresql/$version/kitcall_ci" ] ||
    run_as_root pg_createcluster --port=55432 --encoding=UTF8 --locale=C.UTF-8 "$version" kitcall_ci -- --auth=trust
  pg_isready --quiet --host=127.0.0.1 --port=55432 ||
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$version" kitcall_ci start
  export DATABASE_URL=postgresql://postgres@127.0.0.1:55432/postgres
}
