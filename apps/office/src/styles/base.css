*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
  accent-color: var(--accent);
  /* A focused field stays clear of the pinned bar. */
  scroll-padding-block: 96px;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    400 14px/1.45 var(--face-sans),
    var(--face-arabic),
    sans-serif;
}
h1 {
  font:
    italic 600 28px/1.2 var(--face-display),
    serif;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 16px;
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
ul {
  padding: 0;
  list-style: none;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--accentInk);
  outline-offset: 2px;
}
.faint,
small {
  color: var(--inkFaint);
  font-size: 13px;
}
.code,
.figure,
.eyebrow,
.stamp {
  font-family: var(--face-mono), monospace;
}
.code {
  font-size: 12px;
}
.figure {
  font-weight: 700;
  white-space: nowrap;
}
.figure small {
  font-size: 11px;
}
.eyebrow {
  color: var(--inkFaint);
  font-size: 11px;
  font-weight: 400;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.toned {
  color: var(--tone-ink);
  font-size: 13px;
}
.stamp {
  display: inline-block;
  padding: 1px 6px;
  border: 1px solid var(--tone-line);
  border-radius: var(--radius-stamp);
  background: var(--tone-fill);
  color: var(--tone-ink);
  font-size: 11px;
  font-weight: 700;
  white-space: nowrap;
}
.notice {
  padding: var(--md) var(--lg);
  border: 1px solid var(--tone-line);
  border-radius: var(--radius-control);
  background: var(--tone-fill);
  color: var(--tone-ink);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--sm);
}
.spread {
  justify-content: space-between;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--lg);
}
.card {
  padding: var(--xl);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}
.thumb {
  display: block;
  width: 44px;
  height: 44px;
  border-radius: var(--sm);
  background: var(--well);
  object-fit: contain;
}
.thumb.large {
  width: 120px;
  height: 120px;
}
.skeleton {
  height: 240px;
  border-radius: var(--radius-card);
  background: var(--panel);
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
