.review {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-md);

  > :first-child {
    flex: 1 1 240px;
    min-width: 0;
  }

  + .row {
    padding-top: var(--spacing-lg);
    border-top: 1px solid var(--border);
  }
}

.dropZone {
  padding-inline: var(--spacing-lg);
  border: 2px dashed var(--border);
  border-radius: var(--radii-card);

  &[data-active='true'] {
    border-color: var(--accent);
    background: var(--accent-tint);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 230px), 1fr));
  gap: var(--spacing-md);

  > div {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    padding: var(--spacing-md);
    border: 1.5px solid transparent;
    border-radius: var(--radii-notice);
    background: var(--accent-tint);
  }

  > div[data-ignored='true'] {
    border: 1.5px dashed var(--border);
    background: none;
    color: var(--muted-text);
  }

  strong,
  small {
    overflow: hidden;
    padding-inline: var(--spacing-xs);
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small {
    margin-bottom: var(--spacing-sm);
  }
}

.result[aria-busy='true'] > section > * {
  opacity: 0.5;
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(110px, 1fr));
  gap: var(--spacing-md);

  > div {
    display: flex;
    flex-direction: column-reverse;
    padding: var(--spacing-md) var(--spacing-lg);
    border-radius: var(--radii-notice);
    background: var(--tones-neutral-background);
    color: var(--tones-neutral-text);
  }

  dd {
    font: var(--font-headline);
  }

  [data-tone='success'] {
    background: var(--tones-success-background);
    color: var(--tones-success-text);
  }

  [data-tone='info'] {
    background: var(--tones-info-background);
    color: var(--tones-info-text);
  }

  [data-tone='danger'] {
    background: var(--tones-danger-background);
    color: var(--tones-danger-text);
  }
}

.rowNumber {
  width: 56px;
  color: var(--muted-text);
}

tr .lastColumn {
  text-align: end;
}

.problemDetails {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm);
  padding-top: var(--spacing-xs);
}

.item {
  overflow-wrap: anywhere;

  small {
    display: block;
  }

  ins {
    color: var(--tones-info-text);
    text-decoration: none;
  }
}

.footer {
  position: sticky;
  bottom: var(--spacing-md);
  display: grid;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-xl);
  border: 1px solid var(--border);
  border-radius: var(--radii-card);
  background: var(--card);
  box-shadow: 0 0 24px rgb(0 0 0 / 28%);

  p {
    color: var(--muted-text);
  }

  @media (width < 560px) {
    padding: var(--spacing-md);

    p {
      font: var(--font-caption);
      text-align: center;
    }

    .row > *,
    button {
      flex-grow: 1;
    }

    button {
      height: var(--sizes-touch-target);
      min-height: 0;
      padding-inline: var(--spacing-md);
    }
  }
}
