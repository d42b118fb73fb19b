export const DEFAULT_SSH_TIMEOUTS = {
  /** From the start of the connection to the server's host key. */
  handshakeMs: 15_000,
  /** For each reply during login. A push notification can take a minute to approve. */
  authenticationMs: 60_000,
  /** Replaces `authenticationMs` after a banner with a link, which may lead to a web sign-in. */
  webApprovalMs: 300_000,
  /** Silence after which a keepalive is sent. */
  keepaliveIdleMs: 4_000,
  /** Further silence after which the link counts as dead. */
  keepaliveReplyMs: 9_000,
};

export type SshTimeouts = typeof DEFAULT_SSH_TIMEOUTS;
