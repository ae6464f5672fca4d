.chip {
  width: auto;
  height: 40px;
  padding-inline: var(--mantine-spacing-md);
  border-color: var(--color-border-strong);
  border-radius: 20px;
  background: var(--color-surface);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;

  &:hover {
    background: var(--color-neutral-surface);
  }

  &[data-checked] {
    border-color: var(--color-brand-text);
    background: var(--color-brand-surface);
    color: var(--color-brand-text);
  }
}
