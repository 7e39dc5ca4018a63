.layout {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: start center;
  gap: var(--spacing-xl);
  min-height: 100vh;
  padding: clamp(24px, 8vh, 88px) var(--sizes-page-margin);
  background: linear-gradient(
    var(--gradient-start) 340px,
    var(--gradient-middle) 560px,
    var(--background) 760px
  );

  > header {
    display: grid;
    justify-items: center;
    padding-bottom: var(--spacing-sm);
    color: var(--on-header);
  }

  h1 {
    margin-top: var(--spacing-md);
    font: var(--font-display);
  }

  > footer {
    text-align: center;
  }

  section > a {
    align-self: center;
    padding: var(--spacing-xs);
  }
}

.logo {
  display: flex;
  padding: 20px;
  border: 3px solid var(--header-edge);
  border-radius: 28px;
  background: var(--header);

  svg:global(.lucide) {
    width: 42px;
    height: 42px;
  }
}
