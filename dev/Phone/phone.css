:root {
  --inset-top: 44px;
  --inset-bottom: 20px;
}
@media (orientation: landscape) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}
:root:has(.phone[data-full-screen='true']) {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.phone {
  position: fixed;
  inset: 0;
  overflow: clip;
  -webkit-tap-highlight-color: transparent;
}
.phone * {
  scrollbar-width: none;
}
.phone[data-wallpaper='dark'] {
  background:
    radial-gradient(85% 34% at 88% 100%, #7a4b38, transparent),
    linear-gradient(172deg, #0e1a29, #1c2d42 50%, #3b354b);
}
.phone[data-wallpaper='light'] {
  background:
    radial-gradient(85% 34% at 88% 100%, #f8cfae, transparent),
    linear-gradient(172deg, #d5e4f2, #e9eef3 50%, #f1e7e4);
}

.phone-app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}
.phone-app[inert] {
  visibility: hidden;
}
/* Android draws no focus ring around a text field. */
.phone-app :is(input, textarea) {
  outline: none;
}

.status-bar,
.navigation-bar {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  pointer-events: none;
}
.status-bar {
  top: 0;
  height: var(--inset-top);
  box-sizing: border-box;
  gap: 6px;
  padding: 0 26px;
  color: var(--text);
  font: 14px HankenGrotesk_500Medium;
}
.status-bar::before {
  content: attr(data-time);
}
[data-bar-style='light'] .status-bar {
  color: #fff;
}
[data-bar-style='dark'] .status-bar {
  color: #26292a;
}

.navigation-bar {
  bottom: 0;
  height: var(--inset-bottom);
  justify-content: center;
}
.navigation-bar button {
  display: grid;
  place-items: center;
  min-width: 64px;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: #8e9294;
  cursor: pointer;
  pointer-events: auto;
}
.home-indicator {
  width: 104px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: calc(var(--inset-top) + 12px) 20px calc(var(--inset-bottom) + 12px);
  background: var(--background);
}
.placeholder-content {
  flex: 1;
  min-height: 0;
  margin: 20px 0;
  overflow: hidden;
}
.placeholder-row {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 15px;
  background: var(--surface);
}
.placeholder-row::before {
  content: '';
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--surface-raised);
}
.placeholder-row span {
  height: 12px;
  border-radius: 6px;
  background: var(--surface-raised);
}
.short-form {
  display: grid;
  place-items: center;
  border-radius: 15px;
  background: linear-gradient(160deg, #6338d6, #be2560);
  color: #fff;
}

.placeholder-widget {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 0 20px;
  border-radius: 15px;
  background: linear-gradient(135deg, #27507f, #3d3f86);
  color: #fff;
  font: 14px HankenGrotesk_400Regular;
}
.placeholder-widget h2 {
  margin: 0;
  font: 20px HankenGrotesk_500Medium;
}
.placeholder-widget p {
  margin: 2px 0 0;
}

.block-message {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: safe center;
  padding-bottom: 5vh;
  overflow-y: auto;
  text-align: center;
}
.block-message > :not(.block-icon) {
  zoom: var(--font-scale);
}
.block-message h1 {
  margin: calc(3.4vh / var(--font-scale)) 0 12px;
}
.block-message > p {
  font-size: 17px;
  line-height: 25px;
}
.block-icon {
  display: grid;
  flex: none;
  place-items: center;
  align-self: center;
  width: 84px;
  height: 84px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--accent-text) 17%, var(--background));
  color: var(--accent-text);
}
@media (orientation: landscape) {
  .block-icon {
    display: none;
  }
}
.block-overlay .block-return {
  margin-bottom: 12px;
  background: var(--surface);
}
.block-next-task {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: calc(5.5vh / var(--font-scale));
  padding: 15px 16px;
  border-radius: 15px;
  background: var(--surface);
  text-align: start;
  overflow-wrap: anywhere;
}
.block-next-task i {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
}

.system-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  place-items: center;
  padding: 24px;
  background: #0009;
}
.system-dialog {
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  width: min(100%, 340px);
  max-height: 100%;
  padding: 22px 22px 16px;
  border-radius: 28px;
  overflow-y: auto;
  background: var(--surface);
}
.system-dialog pre {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-dialog a {
  color: var(--accent-text);
}
.system-dialog input.picker {
  height: 64px;
  font-size: 28px;
  text-align: center;
}
.system-dialog footer {
  display: flex;
  justify-content: end;
  gap: 8px;
  margin-top: 8px;
}
.system-dialog footer button {
  min-height: 44px;
  padding: 0 20px;
}
.system-dialog footer button:last-child {
  background: var(--accent);
  color: #fff;
}
