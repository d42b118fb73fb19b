import { splitLinks } from '../../utils/splitLinks';
import { stripEscapeSequences } from '../stripEscapeSequences';

/** An OSC 8 hyperlink, whose target is whole however its label is wrapped. */
const HYPERLINK_PATTERN = /\x1b\]8;[^;]*;(https?:[^\x07\x1b]+)[\x07\x1b]/g;
/** A CLI that wraps a URL itself fills every row but the last. */
const WRAPPED_URL_PATTERN = /^ *https?:\/\/\S+(?:\n *\S+(?=\n))+/gm;
const DEVICE_CODE_PATTERN = /(?:^|\s)([A-Z0-9]{4,5}-[A-Z0-9]{4,5})(?=\s)/g;
const SIGN_IN_PATH_PATTERN = /\/(oauth|authorize|device)\b/;

export interface SignInPrompt {
  url: string | null;
  /** The one-time code to enter on the provider's page. */
  code: string | null;
}

function joinWrappedRows(block: string): string {
  const rows = block.split('\n');
  const shortRowIndex = rows.findIndex(row => row.length !== rows[0]?.length);
  // Two full rows tell a wrapped URL from a short one with a single word below it.
  if (shortRowIndex === 1) {
    return block;
  }
  const urlRows = rows.splice(
    0,
    shortRowIndex < 0 ? rows.length : shortRowIndex + 1,
  );
  return [urlRows.map(row => row.trim()).join(''), ...rows].join('\n');
}

/** Finds the latest sign-in URL and code in a terminal's raw output. */
export function extractSignInPrompt(output: string): SignInPrompt {
  const text = stripEscapeSequences(output)
    .replace(/\r/g, '')
    .replace(WRAPPED_URL_PATTERN, joinWrappedRows);
  // The last word may still be arriving.
  const completeText = text.slice(
    0,
    Math.max(text.lastIndexOf(' '), text.lastIndexOf('\n')) + 1,
  );
  const urls = [
    ...splitLinks(completeText).flatMap(segment =>
      segment.isLink ? [segment.text] : [],
    ),
    ...[...output.matchAll(HYPERLINK_PATTERN)].flatMap(match => match[1] ?? []),
  ];
  return {
    url: urls.filter(url => SIGN_IN_PATH_PATTERN.test(url)).pop() ?? null,
    code: [...text.matchAll(DEVICE_CODE_PATTERN)].pop()?.[1] ?? null,
  };
}
