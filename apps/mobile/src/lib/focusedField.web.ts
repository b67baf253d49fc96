/** A browser scrolls to a field when it takes the focus, but not when the action bar grows over it. */
export function revealFocusedField(): void {
  document.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
}
