.button {
  --height: var(--sizes-control);
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  min-height: var(--height);
  padding: 0 var(--spacing-xl);
  border: 0;
  border-radius: var(--radii-round);
  background: var(--accent);
  color: var(--on-accent);
  font: var(--font-row);
  transition:
    filter 120ms,
    scale 120ms;

  &[data-compact='true'] {
    --height: var(--sizes-touch-target);
    padding: 0 var(--spacing-lg);
    font: var(--font-strong);
    white-space: nowrap;
  }

  &[data-icon-only='true'] {
    flex: none;
    width: var(--height);
    padding: 0;
  }

  &[data-variant='secondary'] {
    background: var(--accent-tint);
    color: var(--accent);
  }

  &[data-variant='danger'] {
    background: var(--tones-danger-background);
    color: var(--tones-danger-text);
  }

  &[data-variant='plain'] {
    background: none;
    color: var(--muted-text);
  }

  &[data-variant='plain']:enabled:hover {
    background: var(--tones-neutral-background);
  }

  &:enabled:hover {
    filter: brightness(0.95);
  }

  &:enabled:active {
    scale: 0.97;
  }

  &:disabled {
    opacity: 0.55;
  }

  &[aria-busy='true'] svg {
    animation: spin 900ms linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
