import { onlineManager } from '@tanstack/react-query';

export function recheckConnection(): void {
  onlineManager.setOnline(navigator.onLine);
}

/** The query cache follows the browser's events by itself, but assumes that it starts online. */
export function watchConnection(): void {
  recheckConnection();
}
