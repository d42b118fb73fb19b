export function CrabIllustration(_props: { size: number }) {
  return null;
}
