.list {
  margin-bottom: calc(-1 * var(--spacing-md));
  padding: 0;

  li {
    display: grid;
    grid-template-columns: 1fr 220px 190px;
    align-items: center;
    justify-items: start;
    gap: var(--spacing-sm) var(--spacing-lg);
    padding: var(--spacing-md) 0;
    border-top: 1px solid var(--border);
  }

  @media (width < 760px) {
    li {
      grid-template-columns: 1fr auto;
    }

    li > :first-child {
      grid-column: span 2;
    }
  }
}

.actions {
  display: flex;
  align-items: center;
  justify-self: end;
  gap: var(--spacing-sm);
}
