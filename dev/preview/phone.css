/* The app draws its own focus state around text inputs. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

body {
  --inset-top: 50px;
  --inset-bottom: 26px;
  --status-bar-padding: 8px 26px 0 36px;
}

/* The smallest phones have a thin status bar and no home indicator. */
@media (max-width: 340px) {
  body {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-padding: 0 10px;
  }

  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body:has(.system-bars) > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: var(--status-bar-padding);
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A clipped view cannot scroll on a phone. A browser would scroll a sheet's container to reveal an element. */
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}
