import type { RemoteCommand } from '../connections/types';
import { buildProjectCommand } from '../projects/projectCommand';
import type { SearchRequest } from './types';

/** BusyBox's grep has no `--null`. Most batches of files have no match and take one process. */
const PLAIN_GREP_SCRIPT = `grep -q "$FLAGS" -e "$QUERY" "$@" || exit 0
for file; do
  grep -sn "$FLAGS" -e "$QUERY" "$file" | while IFS= read -r line; do printf '%s\\0%s\\n' "$file" "$line"; done
done`;

/**
 * Prints the directory and a NUL, then each match as "./PATH", a NUL and "LINE:TEXT". Closing a
 * channel sends no signal, so a watcher ends the search when stdin closes.
 */
const SEARCH_SCRIPT = `printf '%s\\0' "$PWD"
if command -v rg >/dev/null; then
  set -- rg --no-config --line-buffered --null --hidden -g '!.git' -M 2000 --max-columns-preview "-n$2" -e "$1" .
elif echo x | grep -q --null x 2>/dev/null; then
  set -- grep --line-buffered --null --exclude-dir=.git --exclude-dir=node_modules -D skip "-rnI$3" -e "$1" .
else
  export QUERY="$1" FLAGS="-$3"
  echo | grep -q "$FLAGS" -e "$QUERY" || [ $? = 1 ] || exit 2
  set -- find . -name .git -prune -o -name node_modules -prune -o -type f -exec sh -c "$4" sh {} +
fi
exec 3<&0
"$@" </dev/null &
pid=$!
{ read -r line <&3; kill $pid; } >/dev/null 2>&1 &
wait $pid
code=$?
kill $! 2>/dev/null
exit $code`;

export function buildSearchCommand(request: SearchRequest): RemoteCommand {
  const caseFlag = request.isCaseSensitive ? '' : 'i';
  const ripgrepFlags = caseFlag + (request.isRegex ? '' : 'F');
  const grepFlags = caseFlag + (request.isRegex ? 'E' : 'F');
  return buildProjectCommand(request.directory, {
    script: SEARCH_SCRIPT,
    args: [request.query, ripgrepFlags, grepFlags, PLAIN_GREP_SCRIPT],
  });
}
