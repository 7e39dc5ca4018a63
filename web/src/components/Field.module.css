.form {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;

  > label {
    color: var(--muted-text);
    font: var(--font-caption);
  }

  > label,
  > small {
    padding-inline: 6px;
  }

  > [role='alert'] {
    color: var(--tones-danger-text);
  }
}

.checkbox {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  min-height: var(--sizes-touch-target);
  padding-inline: 6px;

  input {
    flex: none;
    width: var(--sizes-icon);
    height: var(--sizes-icon);
    margin: 0;
  }
}
