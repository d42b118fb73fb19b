import {
  isValidHostname,
  normalizeHostname,
  stripInvisibleCharacters,
} from '../../utils/fieldSchemas';
import { protocolSchema, type Protocol } from './hostSchema';

/** Holds only the parts that the text contained. */
export interface HostAddress {
  hostname: string;
  port?: string;
  username?: string;
  password?: string;
  protocol?: Protocol;
  defaultPath?: string;
  /** The command named a jump host, which has to be chosen from the saved hosts. */
  hasJumpHost?: boolean;
}

/** The option letters that take a value, from ssh(1) and sftp(1). */
const VALUE_OPTIONS = { ssh: 'BbcDEeFIiJLlmOoPpQRSWw', sftp: 'BbcDFiJloPRSsX' };

function decodeUrlPart(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A literal "%", as in a password or an IPv6 zone.
    return text;
  }
}

/** `host`, `host:port`, `host:/path`, `[ipv6]:port` or a bare IPv6 address, each with an optional `user@`. */
function parseDestination(text: string): HostAddress | null {
  const separatorIndex = text.lastIndexOf('@');
  const username =
    separatorIndex > 0 ? text.slice(0, separatorIndex) : undefined;
  const location = text.slice(separatorIndex + 1);
  if (isValidHostname(normalizeHostname(location))) {
    return { username, hostname: normalizeHostname(location) };
  }
  const [, host = '', port, path] =
    /^(\[.*\]|[^:/]+)(?::(\d+))?:?([/~].*)?$/.exec(location) ?? [];
  const hostname = normalizeHostname(host);
  return isValidHostname(hostname)
    ? { username, hostname, port, defaultPath: path === '/' ? undefined : path }
    : null;
}

// `URL` is not used, because it rejects the unescaped "#" and "?" that pasted passwords contain.
function parseUrl(text: string): HostAddress | null {
  const [, scheme = '', username, password, location = '', path] =
    /^(\w+):\/\/(?:([^:/]*)(?::([^/]*))?@)?([^/]+)(\/.+|)\/?$/.exec(text) ?? [];
  const protocol = protocolSchema.safeParse(scheme.toLowerCase());
  const destination = parseDestination(decodeUrlPart(location));
  if (!protocol.success || !destination) {
    return null;
  }
  return {
    ...destination,
    protocol: protocol.data,
    username: username ? decodeUrlPart(username) : undefined,
    password: password ? decodeUrlPart(password) : undefined,
    defaultPath: path ? decodeUrlPart(path).replace(/^\/~/, '~') : undefined,
  };
}

function parseTarget(text: string): HostAddress | null {
  return text.includes('://') ? parseUrl(text) : parseDestination(text);
}

function splitArguments(text: string): string[] {
  const words = text.match(/(?:"[^"]*"|'[^']*'|\\ |\S)+/g) ?? [];
  // Word processors turn a leading hyphen into a dash.
  return words.map(word =>
    word.replace(/["']/g, '').replace(/^[\u2013\u2014]/, '-'),
  );
}

/** Returns options by letter, and `-o` options by lower-case name. Stops at the remote command. */
function parseArguments(words: string[], valueOptions: string) {
  const optionPattern = new RegExp(
    `^-[^${valueOptions}]*([${valueOptions}])(.*)$`,
  );
  const options = new Map<string, string>();
  let target: string | undefined;
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    const [, letter, attachedValue] = optionPattern.exec(word) ?? [];
    const value = letter ? attachedValue || words.shift() || '' : '';
    if (letter === 'o') {
      const [name = '', setting = ''] = value.split(/[=\s]+/);
      options.set(name.toLowerCase(), setting);
    } else if (letter) {
      options.set(letter, value);
    } else if (!word.startsWith('-')) {
      if (target) {
        break;
      }
      target = word;
    }
  }
  return { options, target };
}

function parseCommand(
  program: 'ssh' | 'sftp',
  argumentText: string,
): HostAddress | null {
  const { options, target } = parseArguments(
    splitArguments(argumentText),
    VALUE_OPTIONS[program],
  );
  const address = target ? parseTarget(target) : null;
  const loginOption = program === 'ssh' ? options.get('l') : undefined;
  return (
    address && {
      ...address,
      protocol: program,
      port:
        options.get(program === 'ssh' ? 'p' : 'P') ??
        options.get('port') ??
        address.port,
      username: loginOption ?? options.get('user') ?? address.username,
      hasJumpHost: options.has('J') || options.has('proxyjump') || undefined,
    }
  );
}

/** Parses an address, a URL, or an `ssh` or `sftp` command. Returns `null` if it has no valid hostname. */
export function parseHostAddress(input: string): HostAddress | null {
  const text = stripInvisibleCharacters(input)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?@ ?/g, '@');
  const [, program, argumentText = ''] =
    /^(?:\$ )?(ssh|sftp) (.+)$/i.exec(text) ?? [];
  if (program) {
    return parseCommand(
      program.toLowerCase() === 'ssh' ? 'ssh' : 'sftp',
      argumentText,
    );
  }
  return parseTarget(text.replace(/ ?: ?/g, ':'));
}
