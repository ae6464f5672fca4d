:global(body) {
  font-weight: 500;
  overflow-wrap: anywhere;
}

.shell {
  --app-shell-border-color: var(--color-border);
}

.main {
  background: var(--color-background);
}

.surface {
  border-color: var(--color-border);
  background: var(--color-surface);
}

.button {
  border: 0;

  &:hover:not(:disabled) {
    filter: brightness(0.96);
  }
}

.input {
  background: var(--color-neutral-surface);
  color: var(--color-text);

  &:not([data-error]) {
    border-color: var(--color-border-strong);

    /* The brand colour would look like an error. */
    &:focus {
      border-color: var(--color-text);
    }
  }
}

.inputLabel {
  margin-bottom: 6px;
  font-size: var(--mantine-font-size-sm);
}

.modalTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.navLink {
  min-height: 44px;
  border-radius: var(--mantine-radius-sm);
}

.navLink:hover:not([aria-current]),
.option:hover:not([data-combobox-selected]) {
  background: var(--color-neutral-surface);
}

.navLinkLabel {
  font-size: var(--mantine-font-size-md);
  font-weight: 700;
}

.skeleton::after {
  background: var(--color-border);
}
