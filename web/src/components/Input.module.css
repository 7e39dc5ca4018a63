.control {
  position: relative;
  display: flex;
  align-items: center;
  height: var(--sizes-control);
  padding-inline-end: 3px;
  border: 1.5px solid var(--border);
  border-radius: var(--radii-round);
  background: var(--card);

  &[data-compact='true'] {
    height: var(--sizes-touch-target);
  }

  &:has(> :is(input, select):focus) {
    border-color: var(--accent);
    box-shadow: 0 0 0 1px var(--accent);
  }

  &:has([aria-invalid='true']) {
    --accent: var(--tones-danger-text);
    border-color: var(--accent);
  }

  input,
  select {
    flex: 1;
    min-width: 0;
    height: 100%;
    padding: 0 18px;
    border: 0;
    border-radius: inherit;
    outline: 0;
    background: inherit;
    text-overflow: ellipsis;
  }

  &:has(> input:read-only) {
    border-color: transparent;
    background: var(--background);
  }

  input::placeholder {
    color: var(--muted-text);
  }

  select {
    padding-inline-end: 38px;
    appearance: none;
  }

  .icon + input {
    padding-inline-start: 10px;
  }
}

.icon {
  margin-inline-start: var(--spacing-lg);
  color: var(--muted-text);
}

.chevron {
  position: absolute;
  inset-inline-end: 14px;
  color: var(--muted-text);
  pointer-events: none;
}
