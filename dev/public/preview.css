:root {
  --inset-top: 47px;
  --inset-bottom: 28px;
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--background);
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

/* React replaces this, so it shows while Metro bundles and while the sample studio is built. */
.loading-message {
  margin: auto;
  padding: 40px;
  color: var(--textMuted, gray);
  font: 15px/22px system-ui;
  text-align: center;
}

/* A phone shows no scroll bar at rest, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures it. */
body > div[style*='safe-area-inset-top'] {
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
  gap: 8px;
  height: var(--inset-top);
  padding: 4px 28px 0 36px;
  color: var(--text);
  font: 15px PlusJakartaSans-Bold;
}

.status-bar span {
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

button.notification {
  position: fixed;
  inset: var(--inset-top) 10px auto;
  z-index: 10001;
  padding: 14px 18px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 10px 30px rgb(0 0 0 / 25%);
  color: var(--text);
  font: 14px/20px PlusJakartaSans-Regular;
  text-align: left;
  white-space: pre-line;
}

button.notification::first-line {
  font-family: PlusJakartaSans-Bold;
}

input.date-time-input {
  height: 56px;
  padding: 0 16px;
  border: 1px solid var(--borderStrong);
  border-radius: 14px;
  background: var(--background);
  color: var(--text);
  font: 19px PlusJakartaSans-SemiBold;
}

.preview-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 56px;
  padding: 16px;
  overflow: auto;
  background: var(--surfaceMuted);
  color: var(--text);
  font: 15px/22px PlusJakartaSans-Regular;
}

.preview-page iframe {
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid #0e0b09;
  border-radius: 54px;
  background: var(--background);
  box-shadow: 0 24px 60px rgb(33 25 21 / 28%);
}

.preview-page aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 260px;
}

.preview-page h1 {
  font: 30px/36px Fraunces-Bold;
}

.preview-page p,
.preview-page h2 {
  color: var(--textMuted);
}

.preview-page h2 {
  margin-top: 16px;
  font: 11px/14px PlusJakartaSans-Bold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.preview-page button {
  height: 44px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  font-family: PlusJakartaSans-SemiBold;
}

.preview-page button:first-of-type {
  border-color: transparent;
  background: var(--primary);
  color: var(--onPrimary);
}

.preview-page label {
  display: flex;
  align-items: center;
  gap: 10px;
  cursor: pointer;
}

.preview-page input {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
