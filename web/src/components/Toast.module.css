.toast {
  position: fixed;
  inset: auto 0 var(--spacing-xl);
  display: flex;
  gap: var(--spacing-sm);
  width: fit-content;
  max-width: 90vw;
  margin: auto;
  padding: var(--spacing-md) var(--spacing-xl);
  border-radius: var(--radii-card);
  background: var(--text);
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  color: var(--card);
  font: var(--font-label);
}
