/** No other app hands files to a page. */
export function onIncomingFile(): () => void {
  return () => undefined;
}
