import type { RemoteCommand } from '../connections/types';
import { buildProjectCommand } from '../projects/projectCommand';
import type { SearchRequest } from './types';

/**
 * Prints the directory and the separator that follows each path, then the matches. BusyBox's grep
 * has no `--null`. Closing a channel sends no signal, so a watcher ends the search when stdin closes.
 */
const SEARCH_SCRIPT = `separator=nul
if command -v rg >/dev/null; then
  set -- rg --no-config --line-buffered --null --hidden -g '!.git' -M 2000 --max-columns-preview "-n$2" -e "$1"
elif echo x | grep -q --null x 2>/dev/null; then
  set -- grep --line-buffered --null --exclude-dir=.git --exclude-dir=node_modules -D skip "-rnI$3" -e "$1"
else
  separator=colon
  set -- grep "-rn$3" -e "$1"
fi
printf '%s\\0' "$PWD" "$separator"
exec 3<&0
"$@" . </dev/null &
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
    args: [request.query, ripgrepFlags, grepFlags],
  });
}
