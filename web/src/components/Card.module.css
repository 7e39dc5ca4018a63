.card {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
  min-width: 0;
  padding: clamp(var(--spacing-lg), 3vw, var(--spacing-xl));
  border-radius: var(--radii-card);
  background: var(--card);
  box-shadow: 0 2px 12px rgb(14 17 22 / 6%);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: var(--spacing-md);
  }

  > header > div {
    min-width: 0;
  }

  > header p {
    color: var(--muted-text);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  align-items: start;
  gap: var(--spacing-lg);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm);
}
