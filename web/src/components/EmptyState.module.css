.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--spacing-xs);
  padding: var(--spacing-xl) 0;
  text-align: center;

  > p {
    max-width: 440px;
    color: var(--muted-text);
    overflow-wrap: anywhere;
  }

  > h2 {
    overflow-wrap: anywhere;
  }

  > p ~ * {
    justify-content: center;
    margin-top: var(--spacing-lg);
  }
}

.circle {
  margin-bottom: var(--spacing-lg);
  padding: var(--spacing-xl);
  border-radius: var(--radii-round);
  background: var(--tones-info-background);
}

.tile {
  display: flex;
  padding: 20px;
  border-radius: var(--radii-card);
  background: var(--card);
  box-shadow: 0 8px 20px rgb(14 17 22 / 12%);
  color: var(--accent);
  rotate: -6deg;

  svg:global(.lucide) {
    width: 40px;
    height: 40px;
  }
}
