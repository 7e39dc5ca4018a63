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
  display: none;
  padding-top: var(--spacing-xs);
}

@media (width < 760px) {
  .itemColumn {
    width: 100%;
  }

  .narrowDetails {
    display: block;
  }
}

.pagination {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);

  small {
    flex: 1;
  }
}
