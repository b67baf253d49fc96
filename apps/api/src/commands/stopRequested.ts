/** The listeners stay, because npm forwards Ctrl-C a second time while requests are finishing. */
export function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
