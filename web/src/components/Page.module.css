.page {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);

  > header {
    padding: var(--spacing-xl) var(--spacing-sm) var(--spacing-sm);
    color: var(--on-header);
  }

  h1 {
    font: var(--font-display);
  }

  @media (width < 400px) {
    h1 {
      font: var(--font-headline);
    }
  }
}
