.desk {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--xl);
  height: 100vh;
  padding: var(--xl) var(--md) var(--md);
  overflow: auto;
  border-inline-end: 1px solid var(--hairline);
  background: var(--panel);
}
.sidebar :is(.eyebrow, .wordmark, small) {
  display: block;
  padding-inline: var(--md);
  overflow-wrap: anywhere;
}
.sidebar nav {
  gap: var(--lg);
  flex: 1;
}
.sidebar nav .eyebrow {
  margin-bottom: var(--xs);
}
.sidebar a {
  display: flex;
  align-items: center;
  gap: var(--md);
  min-height: 38px;
  padding-inline: var(--md);
  border-radius: var(--radius-control);
  color: var(--inkSoft);
  font-weight: 500;
}
.sidebar a:hover {
  background: var(--card);
}
.sidebar a[aria-current] {
  background: var(--selected);
  color: var(--accentInk);
  font-weight: 600;
}
.sidebar .stamp {
  margin-inline-start: auto;
}
.wordmark {
  font:
    italic 600 26px/1.2 var(--face-display),
    serif;
}
.page {
  max-width: 1240px;
  padding: var(--xl) var(--xxl) var(--xxl);
}
.page > header {
  align-items: end;
  margin-bottom: var(--xs);
}
.page > header a.eyebrow:hover {
  color: var(--accentInk);
}
.gate {
  width: min(420px, 100% - var(--xxl));
  margin: 14vh auto;
}
.gate .fields {
  grid-template-columns: 1fr;
}

@media (width < 820px) {
  .desk {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
  }
  .sidebar {
    position: static;
    height: auto;
    gap: var(--md);
  }
  .sidebar ul {
    display: flex;
    flex-wrap: wrap;
  }
  .page {
    padding: var(--lg);
  }
  .spec-row {
    grid-template-columns: 1fr 1fr;
  }
}
