// The providers' installers and sign-in pages need the internet and an account. These scripts take
// their place on a practice server. Every other command goes to the real CLI.

/** What a practice sign-in stores as the account's credential. */
export const PRACTICE_ACCOUNT_KEY = 'practice-account-key';
/** Codex's practice sign-in shows this code. */
export const PRACTICE_SIGN_IN_CODE = 'CRAB-12345';
/** Claude Code's practice sign-in takes this code, in the form CODE#STATE. */
export const PRACTICE_PASTED_CODE = `${PRACTICE_SIGN_IN_CODE}#practice`;

const SIGN_IN_URL_LENGTH = 500;

export interface ScriptContext {
  modelUrl: string;
  /** The real CLI's command line. */
  command: string[];
}

const quoteWords = (words: string[]) =>
  words.map(word => `'${word.replaceAll("'", "'\\''")}'`).join(' ');

export function buildSignInUrl(modelUrl: string): string {
  return `${modelUrl}/oauth/authorize?code=true&state=`.padEnd(
    SIGN_IN_URL_LENGTH,
    'aB3_-x',
  );
}

const buildProxyExports = (modelUrl: string) =>
  `export HTTPS_PROXY=${modelUrl} HTTP_PROXY=${modelUrl} NO_PROXY=127.0.0.1,localhost`;

export const buildClaudeLauncher = ({
  modelUrl,
  command,
}: ScriptContext) => `#!/bin/sh
${buildProxyExports(modelUrl)}
export ANTHROPIC_BASE_URL=${modelUrl} CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC=1
export CLAUDE_CODE_TMPDIR="$HOME/.cache/tmp"
export DISABLE_AUTOUPDATER=1 DISABLE_TELEMETRY=1 DISABLE_ERROR_REPORTING=1
export CLAUDE_CODE_DISABLE_OFFICIAL_MARKETPLACE_AUTOINSTALL=1
if [ "$*" = 'auth login' ]; then
  echo 'Practice sign-in: no provider is contacted.'
  echo "If the browser didn't open, visit: ${buildSignInUrl(modelUrl)}"
  printf 'Paste code here if prompted > '
  read -r code
  [ "$code" = ${PRACTICE_PASTED_CODE} ] || { echo 'Invalid code.'; exit 1; }
  echo '{"primaryApiKey":"${PRACTICE_ACCOUNT_KEY}","hasCompletedOnboarding":true}' > ~/.claude.json
  echo 'Login successful.'
  exit
fi
exec ${quoteWords(command)} "$@"
`;

export const buildCodexLauncher = ({
  modelUrl,
  command,
}: ScriptContext) => `#!/bin/sh
${buildProxyExports(modelUrl)}
# Codex creates no helper programs while its home is inside the temporary directory.
export TMPDIR="$HOME/.cache/tmp"
mkdir -p "$TMPDIR"
if [ "$*" = 'login --device-auth' ]; then
  echo 'Practice sign-in: no provider is contacted.'
  printf '\\n1. Open this link in your browser\\n   \\033[94m%s\\033[0m\\n' ${modelUrl}/codex/device
  printf '\\n2. Enter this one-time code\\n   \\033[94m%s\\033[0m\\n\\n' ${PRACTICE_SIGN_IN_CODE}
  ${quoteWords([command[0]!, '-e', `fetch('${modelUrl}/codex/device/wait')`])} || exit
  echo ${PRACTICE_ACCOUNT_KEY} | ${quoteWords(command)} login --with-api-key
  exit
fi
exec ${quoteWords(command)} "$@"
`;

export const buildCodexConfig = (
  modelUrl: string,
) => `openai_base_url = "${modelUrl}/v1"
chatgpt_base_url = "${modelUrl}/backend-api"
check_for_update_on_startup = false
analytics.enabled = false
feedback.enabled = false
otel.metrics_exporter = "none"
features = { plugins = false, apps = false, statsig_gates = false }
`;

/** Answers the two installer URLs with a script that links a launcher into ~/.local/bin. */
export const buildLocalCurl = (
  launcherDirectory: string,
  systemPath: string,
) => `#!/bin/sh
case $* in
  *//claude.ai/*) name=claude ;;
  *//chatgpt.com/*) name=codex ;;
  *) PATH=${systemPath} exec curl "$@" ;;
esac
cat <<INSTALLER
echo 'Practice installer: nothing is downloaded.'
mkdir -p ~/.local/bin && ln -sf ${quoteWords([launcherDirectory])}/$name ~/.local/bin/$name &&
  echo 'Installed $name in ~/.local/bin.'
INSTALLER
`;
