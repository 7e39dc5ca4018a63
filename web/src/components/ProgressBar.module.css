.track {
  overflow: hidden;
  width: min(100%, 360px);
  height: 10px;
  border-radius: var(--radii-round);
  background: var(--border);

  > div {
    height: 100%;
    border-radius: inherit;
    background: var(--accent);
    transition: width 0.3s;
  }

  &:not([aria-valuenow]) > div {
    width: 40%;
    margin-inline: auto;
    animation: slide 1.4s ease-in-out infinite;
  }
}

@keyframes slide {
  from {
    translate: -175%;
  }

  to {
    translate: 175%;
  }
}
