@media (width < 36em) {
  .title {
    font-size: var(--mantine-font-size-xl);
  }

  .actions {
    width: 100%;

    & > * {
      flex: auto;
    }
  }
}
