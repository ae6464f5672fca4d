.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--surfaceMuted);
  color: var(--text);
  font:
    13px/18px Manrope_500Medium,
    sans-serif;
  color-scheme: light dark;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid black;
  border-radius: 54px;
  background: var(--background);
  box-shadow: 0 24px 60px #0004;
}

.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  gap: 12px;
  width: 350px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}

.panel header,
.panel-row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel-row {
  justify-content: space-between;
}

.panel section {
  display: grid;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.panel :is(h1, h2, p) {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel :is(h1, output) {
  font:
    20px/26px Manrope_800ExtraBold,
    sans-serif;
}

.panel output {
  letter-spacing: 3px;
  user-select: all;
}

.panel :is(h2, a, button, strong) {
  font:
    13px/18px Manrope_700Bold,
    sans-serif;
  color: var(--text);
}

.panel :is(p, small) {
  display: block;
  color: var(--textSecondary);
  font:
    12px/17px Manrope_500Medium,
    sans-serif;
}

.panel a {
  color: var(--brandText);
  text-decoration: none;
}

.panel [role='alert'] {
  color: var(--dangerText);
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.panel :is(button, select, [type='text']) {
  box-sizing: border-box;
  padding: 9px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--surfaceMuted);
  text-align: left;
}

.panel :is(select, [type='text']) {
  width: calc(50% - 4px);
  color: inherit;
  font: inherit;
}

.panel button:hover:enabled {
  background: var(--brandSurface);
  cursor: pointer;
}

.panel button:disabled {
  opacity: 0.5;
}

.panel :focus-visible {
  outline: 2px solid var(--brand);
}

.panel [type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--brand);
}
