.header {
  border-radius: 0 0 var(--radii-card) var(--radii-card);
  background: var(--header);
  box-shadow: 0 3px 0 var(--header-edge);
  color: var(--on-header);

  :focus-visible {
    outline-color: var(--header-edge);
    outline-offset: -2px;
  }

  a,
  a:hover {
    display: flex;
    align-items: center;
    color: inherit;
    text-decoration: none;
  }

  nav {
    display: flex;
    gap: var(--spacing-xs);
    overflow-x: auto;
    scrollbar-width: none;
  }

  nav a {
    flex: none;
    gap: var(--spacing-sm);
    height: var(--sizes-touch-target);
    padding: 0 var(--spacing-lg);
    border-radius: var(--radii-round);
    color: var(--on-header-muted);
  }

  nav a:hover,
  button:hover {
    background: var(--header-control);
  }

  nav a[aria-current] {
    background: var(--on-header);
    color: var(--header);
  }

  button {
    display: grid;
    place-items: center;
    width: var(--sizes-touch-target);
    height: var(--sizes-touch-target);
    padding: 0;
    border: 0;
    border-radius: var(--radii-round);
    background: none;
  }
}

/* A narrow window shows the sections as tabs, with each name under its icon. */
@media (width < 700px) {
  .header nav {
    gap: 0;

    &:has(> :only-child) {
      display: none;
    }
  }

  .header nav a {
    flex: 1 1 auto;
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    height: var(--sizes-control);
    padding: 0 var(--spacing-xs);
    border-radius: var(--radii-thumbnail);
    font: var(--font-badge);
  }

  .header [data-wide-only] {
    display: none;
  }
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto 1fr;
  align-items: center;
  gap: var(--spacing-md);
  max-width: var(--content-width);
  margin: auto;
  padding: var(--spacing-lg) var(--sizes-page-margin);

  @media (width < 1100px) {
    grid-template-columns: minmax(0, 1fr) auto;

    nav {
      grid-area: 2 / span 2;
    }
  }
}

.brand {
  gap: var(--spacing-md);
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--sizes-touch-target);
  height: var(--sizes-touch-target);
  border: 2px solid var(--header-edge);
  border-radius: var(--radii-thumbnail);
}

.names {
  display: grid;
  font: var(--font-title);

  small {
    overflow: hidden;
    color: var(--on-header-muted);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.account {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: var(--spacing-sm);
}

.connection {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 7px var(--spacing-md);
  border-radius: var(--radii-round);
  background: var(--header-control);
  font: var(--font-badge);

  &::before {
    width: 8px;
    height: 8px;
    border-radius: inherit;
    background: var(--marks-warning);
    content: '';
  }

  &[data-live='true']::before {
    background: var(--marks-success);
  }
}
