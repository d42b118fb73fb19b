export function Companion() {
  return null;
}
