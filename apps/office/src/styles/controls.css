button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--sm);
  min-height: 40px;
  padding: 0 var(--lg);
  border: 1px solid var(--line);
  border-radius: var(--radius-control);
  background: var(--card);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  background: var(--selected);
}
.button:active {
  translate: 0 1px;
}
.button:has(:focus-visible) {
  outline: 2px solid var(--accentInk);
}
.button.main {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}
.button.bare {
  min-width: 40px;
  padding: 0 var(--sm);
  border-color: transparent;
  background: none;
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.chip {
  min-height: 36px;
  border-radius: var(--radius-pill);
  font-weight: 500;
}
.chip[aria-pressed='true'] {
  border-color: var(--accentInk);
  background: var(--selected);
  color: var(--accentInk);
}
.control {
  width: 100%;
  min-height: 40px;
  padding: var(--sm) var(--md);
  border: 1px solid var(--inputBorder);
  border-radius: var(--radius-control);
  background: var(--card);
  text-overflow: ellipsis;
}
.control::placeholder {
  color: var(--inkFaint);
}
.control:disabled {
  border-color: var(--line);
  background: var(--panel);
}
.control[aria-invalid='true'] {
  border-color: var(--tone-ink);
}
textarea.control {
  resize: vertical;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(260px, 100%), 1fr));
  gap: var(--lg);
}
.fields.tight {
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
}
.field {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--xs);
}
.field > label {
  font-weight: 500;
}
.tight .field > :is(label, small) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.wide {
  grid-column: 1 / -1;
}
.tick {
  display: flex;
  align-items: center;
  gap: var(--sm);
  min-height: 32px;
}
.tick input {
  width: 18px;
  height: 18px;
}
.picker {
  position: relative;
}
.picker ul:not(:empty) {
  position: absolute;
  z-index: 3;
  inset-inline: 0;
  max-height: 280px;
  margin-top: var(--xs);
  padding: var(--xs);
  overflow: auto;
  border: 1px solid var(--line);
  border-radius: var(--radius-control);
  background: var(--card);
}
.picker li {
  padding: var(--sm);
  border-radius: var(--sm);
  cursor: pointer;
}
.picker li[aria-selected='true'] {
  background: var(--selected);
}
.spec-row {
  display: grid;
  grid-template-columns: 2fr 3fr 3fr auto;
  align-items: start;
  gap: var(--sm);
}
.spec-row > p {
  padding-top: var(--sm);
  font-size: 13px;
}
.spec-rows {
  gap: var(--sm);
}
.save-bar {
  padding-top: var(--lg);
  border-top: 1px dashed var(--line);
}
.save-bar.pinned {
  position: sticky;
  bottom: 0;
  padding-bottom: var(--lg);
  background: var(--page);
}
progress {
  flex: 1;
}
.button.file span {
  overflow: hidden;
  text-overflow: ellipsis;
}
