.dialog {
  width: 480px;
  padding: var(--spacing-xl);
  border: 0;
  border-radius: var(--radii-card);
  background: var(--card);
  color: var(--text);
  text-align: start;

  &[open] {
    display: flex;
    flex-direction: column;
    gap: var(--spacing-lg);
  }

  &::backdrop {
    background: var(--scrim);
  }

  > h2 {
    padding-inline-end: var(--spacing-xxl);
  }
}

.close {
  position: absolute;
  inset-block-start: 14px;
  inset-inline-end: 14px;
}
