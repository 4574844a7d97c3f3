const USUAL_FONT_SIZE = 16;
// React Native's `fontScale` is always 1 in a browser, whose own setting shows in the root's font size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function useTextScale(): number {
  return scale;
}
