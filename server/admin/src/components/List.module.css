.list {
  margin: 0;
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.row {
  position: relative;

  & + & {
    border-top: 1px solid var(--color-border);
  }

  &:has(.link:hover) {
    background: var(--color-background);
  }
}

.link {
  color: inherit;
  text-decoration: none;

  /* Makes the whole row the link's target. */
  &::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}
