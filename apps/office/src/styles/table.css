.ledger {
  position: relative;
  padding: 0;
  overflow-x: auto;
}
.ledger table {
  width: 100%;
  border-collapse: collapse;
}
.ledger :is(th, td) {
  padding: 10px var(--md);
  text-align: start;
}
.ledger :is(th, td):first-child {
  padding-inline-start: var(--lg);
}
.ledger th {
  border-bottom: 1px solid var(--line);
  white-space: nowrap;
}
.ledger td {
  max-width: 460px;
  border-bottom: 1px solid var(--hairline);
  overflow-wrap: break-word;
}
.ledger .end {
  text-align: end;
  white-space: nowrap;
}
.ledger td small {
  display: block;
}
.ledger tr:has(.opener) {
  position: relative;
}
.ledger tr:has(.opener):hover {
  background: var(--selected);
}
.ledger .opener {
  display: flex;
  align-items: center;
  gap: var(--md);
  font-weight: 600;
}
/* The whole row opens the record. */
.ledger .opener::after {
  position: absolute;
  inset: 0;
  content: '';
}
.ledger footer {
  padding: var(--xs) var(--sm) var(--xs) var(--lg);
}
.nothing {
  padding: var(--xxl);
  color: var(--inkFaint);
  text-align: center;
}
.finder {
  flex: 0 1 340px;
}
.ledger .trail {
  color: var(--inkFaint);
  font-weight: 400;
}
