.title {
  padding-top: var(--spacing-xs);
  font: var(--font-headline);

  @media (width < 760px) {
    padding-top: 44px;
  }
}

.toolbar {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto 190px;
  gap: var(--spacing-md);

  @media (width < 1040px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.statuses {
  display: flex;
  gap: var(--spacing-sm);
  /* The padding keeps the focus ring from being clipped. */
  margin: calc(-1 * var(--spacing-xs));
  padding: var(--spacing-xs);
  overflow-x: auto;
  scrollbar-width: none;

  > * {
    flex: none;
  }
}

.itemColumn {
  width: 38%;
}

.column {
  width: 17%;
}

.location {
  color: var(--muted-text);
  overflow-wrap: anywhere;
}

.holder {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  overflow-wrap: anywhere;
}

.dueTime[data-overdue='true'] {
  color: var(--tones-danger-text);
}

.narrowDetails {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding-block-start: var(--spacing-xs);
  padding-inline-start: calc(var(--sizes-thumbnail) + var(--spacing-md));
  color: var(--text);
}

.pagination {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);

  small {
    flex: 1;
  }
}
