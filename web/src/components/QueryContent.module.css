.skeleton {
  display: grid;
  gap: var(--spacing-md);
  animation: pulse 900ms ease-in-out infinite alternate;

  > div {
    height: var(--sizes-control);
    border-radius: var(--radii-thumbnail);
    background: var(--border);
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
