.scroller {
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;

  th,
  td {
    padding: 10px var(--spacing-md);
    text-align: start;
  }

  th {
    color: var(--muted-text);
    font: var(--font-caption);
    white-space: nowrap;
  }

  td {
    border-top: 1px solid var(--border);
  }

  :is(th, td):first-child {
    padding-inline-start: 0;
  }

  :is(th, td):last-child {
    padding-inline-end: 0;
  }

  @media (width >= 760px) {
    [data-narrow-only] {
      display: none;
    }
  }

  @media (width < 760px) {
    [data-wide-only] {
      display: none;
    }
  }
}
