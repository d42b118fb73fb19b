export type LoginShell = 'bash' | 'zsh' | 'fish' | 'tcsh' | 'dash';

/**
 * Start-up files, by path from the home directory. They set the prompt and restore PATH, which
 * /etc/profile resets. Neither `prompt` nor `searchPath` may contain a single quote.
 */
export function buildShellProfiles(
  shell: LoginShell,
  prompt: string,
  searchPath: string,
): Record<string, string> {
  const posixProfile = `export PATH='${searchPath}'\nPS1='${prompt}'\n`;
  switch (shell) {
    case 'bash':
      return {
        '.profile': `${posixProfile}if [ -n "$BASH_VERSION" ]; then . ~/.bashrc; fi\n`,
        '.bashrc': `PS1='${prompt}'\n`,
      };
    case 'dash':
      return { '.profile': posixProfile };
    case 'zsh':
      return { '.zshrc': posixProfile };
    case 'tcsh':
      return { '.tcshrc': `if ($?prompt) set prompt = '${prompt}'\n` };
    case 'fish':
      return {
        '.config/fish/conf.d/practice.fish': `set fish_greeting\nfunction fish_prompt; printf %s '${prompt}'; end\n`,
        // Without this directory, fish parses every man page on its first start.
        '.local/share/fish/generated_completions/.keep': '',
      };
  }
}
