/** A phone runs one copy of the app, so only the web version has others to keep in step with. */
export function followOtherTabs(): () => void {
  return () => {};
}
