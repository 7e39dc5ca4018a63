.pill {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--radii-round);
  font: var(--font-badge);
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-lg);
  border-radius: var(--radii-notice);

  > div {
    min-width: 0;
  }
}

.success {
  background: var(--tones-success-background);
  color: var(--tones-success-text);
}

.info {
  background: var(--tones-info-background);
  color: var(--tones-info-text);
}

.warning {
  background: var(--tones-warning-background);
  color: var(--tones-warning-text);
}

.danger {
  background: var(--tones-danger-background);
  color: var(--tones-danger-text);
}

.neutral {
  background: var(--tones-neutral-background);
  color: var(--tones-neutral-text);
}
