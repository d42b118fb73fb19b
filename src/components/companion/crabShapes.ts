/** The hermit crab, shared by the companion and the app icons (scripts/generateIcons.ts). */
export interface CrabShape {
  /** SVG path data on a square of `CRAB_VIEW_SIZE`. */
  path: string;
  color: string;
  /** Draws a line with round ends instead of a filled shape. */
  strokeWidth?: number;
  /** A hole in the single-color icon. */
  isCutout?: boolean;
}

export const CRAB_VIEW_SIZE = 96;

const CORAL = '#FF7A59';
const CORAL_DARK = '#DE5435';
const CORAL_LIGHT = '#FF9A76';
const GREEN = '#30D158';
const GREEN_MID = '#25B049';
const GREEN_DARK = '#1C8F3B';
const INK = '#0B2E17';
const CREAM = '#FFF4E6';

const legs: CrabShape[] = [
  {
    path: 'M27 71Q19 76 18 86M36 74Q30 79 30 87M50 73Q60 77 62 87M54 69Q69 73 74 86',
    color: CORAL_DARK,
    strokeWidth: 4.5,
  },
];

const shell: CrabShape[] = [
  { path: 'M73 15Q79 8 89 7Q93 7 93 11Q93 21 87 29Z', color: GREEN_DARK },
  {
    path: 'M57 23C61 13 73 11 81 19C90 27 91 38 84 46Z',
    color: GREEN_MID,
  },
  {
    path: 'M34 52C32 34 44 21 59 21C75 21 88 34 88 50C88 66 76 76 58 76Z',
    color: GREEN,
  },
  {
    path: 'M34 48C47 42 65 56 63 75.8Q60.5 76 58 76L34 52Z',
    color: GREEN_DARK,
  },
  {
    path: 'M57 33L65 40L57 47M70 49H79',
    color: INK,
    strokeWidth: 4,
    isCutout: true,
  },
];

const body: CrabShape[] = [
  {
    path: 'M17 66C17 56 25 50 36 50C47 50 56 57 56 67C56 75 47 78 36 78C25 78 17 74 17 66Z',
    color: CORAL,
  },
  {
    path: 'M27 62Q32 67 37 62',
    color: INK,
    strokeWidth: 2.2,
    isCutout: true,
  },
];

const eyes: CrabShape[] = [
  { path: 'M27 54L23 41M36 52L37 39', color: CORAL, strokeWidth: 4 },
  {
    path: 'M14.5 37a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0-15 0M30.5 35a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0-15 0',
    color: CORAL,
  },
  {
    path: 'M16.4 37a5.6 5.6 0 1 0 11.2 0a5.6 5.6 0 1 0-11.2 0M32.4 35a5.6 5.6 0 1 0 11.2 0a5.6 5.6 0 1 0-11.2 0',
    color: CREAM,
  },
  {
    path: 'M19.4 37.4a3 3 0 1 0 6 0a3 3 0 1 0-6 0M34.6 35.4a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    color: INK,
    isCutout: true,
  },
];

const raisedClaw: CrabShape[] = [
  { path: 'M21 71Q13 72 11 65', color: CORAL_DARK, strokeWidth: 4.5 },
  {
    path: 'M11 67C2 67 0 56 5 48Q6 47 6.5 48.5L9.5 57L13 50Q14 48.5 15 50C20 57 19 67 11 67Z',
    color: CORAL_LIGHT,
  },
];

const restingClaw: CrabShape[] = [
  {
    path: 'M60 73C59 62 45 62 38 70Q37 71.5 39 72L49 74L41 78.5Q39.5 79.5 41 80.5C50 86 61 82 60 73Z',
    color: CORAL_LIGHT,
  },
];

/** Back to front. */
export const CRAB_PARTS = { legs, shell, raisedClaw, eyes, body, restingClaw };
export const CRAB_SHAPES = Object.values(CRAB_PARTS).flat();
