/** On a phone, a gesture that has begun already cancels the press under it. */
export function ignoreDragClick(): void {}
