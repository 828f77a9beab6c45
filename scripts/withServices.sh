#!/usr/bin/env bash
# Runs a command with a throw-away PostgreSQL and S3 server on loopback, which
# the server's tests and benchmark then use. Needs initdb, pg_ctl and rclone on PATH.
set -euo pipefail

work=$(mktemp -d)
mkdir "$work/postgres" "$work/s3"

as_owner=(env)
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chmod 711 "$work"
  chown nobody "$work/postgres"
  as_owner=(setpriv --reuid=nobody --regid="$(id -g nobody)" --clear-groups)
fi
postgres_tool() { (cd "$work/postgres" && "${as_owner[@]}" "$@" >/dev/null); }

free_port() {
  node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })"
}

stop() {
  trap '' INT TERM
  [ -z "${s3_pid:-}" ] || kill "$s3_pid" || true
  postgres_tool pg_ctl -D data -m immediate stop || true
  rm -rf "$work"
}
trap stop EXIT
trap 'exit 1' INT TERM

postgres_port=$(free_port)
postgres_tool initdb -D data -U test -A trust -E UTF8 --no-locale --no-sync
postgres_tool pg_ctl -D data -l log -t 300 -w start \
  -o "-h 127.0.0.1 -p $postgres_port -k '' -N 300"

s3_port=$(free_port)
# The tests change files on the disk itself, so folders are cached only for an
# instant (at 0, rclone spins). The benchmark's large bucket needs a longer time.
export RCLONE_DIR_CACHE_TIME=${RCLONE_DIR_CACHE_TIME:-2ms}
rclone serve s3 "$work/s3" --addr "127.0.0.1:$s3_port" --auth-key test,test \
  --config /dev/null --no-cleanup --log-file "$work/s3.log" &
s3_pid=$!
until (: <>"/dev/tcp/127.0.0.1/$s3_port") 2>/dev/null; do
  kill -0 "$s3_pid" || { cat "$work/s3.log"; exit 1; }
  sleep 0.1
done

TEST_DATABASE_URL="postgres://test@127.0.0.1:$postgres_port/postgres" \
  TEST_S3_ENDPOINT="http://127.0.0.1:$s3_port" \
  TEST_S3_DIR="$work/s3" \
  "$@"
