/** On a phone, the keyboard-aware scroll view does this. */
export function revealFocusedField(): void {}
