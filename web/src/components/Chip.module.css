.chip {
  min-height: var(--sizes-touch-target);
  padding: 0 var(--spacing-lg);
  border: 1.5px solid var(--border);
  border-radius: var(--radii-round);
  background: var(--card);
  font: var(--font-label);

  &:hover {
    background: var(--accent-tint);
  }

  &[aria-pressed='true'] {
    border-color: var(--text);
    background: var(--text);
    color: var(--card);
  }
}
