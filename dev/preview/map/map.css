.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
  transform: translate(-50%, -50%);
}
