.identity {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  overflow-wrap: anywhere;
}

.title {
  font: var(--font-row);
}

.thumbnail,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--sizes-thumbnail);
  height: var(--sizes-thumbnail);
  overflow: hidden;
}

.thumbnail {
  border-radius: var(--radii-thumbnail);
  background: var(--accent-tint);
  color: var(--accent);

  img {
    width: inherit;
    height: inherit;
    object-fit: cover;
  }
}

.avatar {
  border-radius: var(--radii-round);
  background: var(--tones-info-background);
  color: var(--tones-info-text);
  font: var(--font-row);

  &[data-small='true'] {
    width: 32px;
    height: 32px;
    font: var(--font-badge);
  }
}
