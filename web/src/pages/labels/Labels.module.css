.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: var(--spacing-lg);

  > :last-child {
    position: sticky;
    top: var(--spacing-lg);
    text-align: center;
  }

  @media (width < 860px) {
    grid-template-columns: minmax(0, 1fr);

    > :last-child {
      position: static;
    }
  }
}

/* In one column, the list scrolls so that the download button stays near. */
@media (width < 860px) {
  .items {
    max-height: 50vh;
    overflow-y: auto;
  }
}

.item {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--spacing-md);
  padding-block: 10px;
  cursor: pointer;

  + .item {
    border-top: 1px solid var(--border);
  }

  input {
    width: 20px;
    height: 20px;
  }
}

.preview {
  display: grid;
  justify-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-lg);
  border-radius: var(--radii-notice);
  background: var(--background);
}

.sheet {
  display: grid;
  grid-auto-rows: minmax(0, 1fr);
  gap: 2px 3px;
  width: 200px;
  height: 283px;
  padding: 12px 7px;
  border-radius: 6px;
  background: var(--card);
  box-shadow: 0 2px 12px rgb(14 17 22 / 12%);

  &[data-paper='Letter'] {
    height: 259px;
  }

  &[data-paper='roll'] {
    height: 110px;
    padding: 7px;
  }

  button {
    display: flex;
    align-items: center;
    min-width: 0;
    padding: 2px 3px;
    border: 1px solid var(--border);
    border-radius: 3px;
    background: none;
    color: var(--accent);
  }

  button:has(svg) {
    border-color: var(--accent);
    background: var(--accent-tint);
  }

  button:enabled:hover {
    border-color: var(--accent);
  }

  button[data-used='true'] {
    background: var(--border);
  }

  button svg:global(.lucide) {
    width: auto;
    height: 90%;
  }
}
