.summary {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: var(--spacing-sm);
  max-width: 900px;
  margin: auto;
  padding-top: var(--spacing-xl);
  color: var(--on-header);

  dl {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 110px), 1fr));
    align-items: center;
    gap: var(--spacing-sm);
    padding-bottom: var(--spacing-xl);
  }
}

.statistic {
  display: flex;
  flex-direction: column-reverse;
  text-align: center;

  dd {
    font: var(--font-display);
  }

  @media (width < 760px) {
    dd {
      font: var(--font-headline);
    }
  }
}

.dial {
  position: relative;
  display: grid;
  place-items: center;
  align-self: end;
  width: min(164px, 40vw);
  aspect-ratio: 1;
  margin-bottom: -52px;
  border: 8px solid var(--card);
  border-radius: var(--radii-round);
  background: var(--header);
  background-clip: padding-box;
  box-shadow: 0 8px 20px rgb(14 17 22 / 16%);

  svg {
    position: absolute;
    inset: -1px;
    fill: none;
    stroke-width: 12;
    rotate: -90deg;
  }

  p {
    display: grid;
    color: var(--on-header-muted);
    font: var(--font-caption);
    text-align: center;
  }

  span {
    color: var(--on-header);
    font: var(--font-headline);
  }
}
