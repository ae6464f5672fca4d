.panel {
  --ring-color: rgb(255 255 255 / 7%);

  background:
    radial-gradient(circle at 50% calc(50% - 80px), var(--ring-color) 190px, transparent 191px),
    radial-gradient(circle at 50% calc(50% - 80px), var(--ring-color) 360px, transparent 361px), var(--color-brand);
}

.tiles {
  rotate: -8deg;
}
