/* Text and controls of everything that the simulator draws itself. Nothing here reaches the app. */
:root {
  --background: #fff;
  --surface: #f1f1f0;
  --surface-raised: #e4e5e5;
  --text: #26292a;
  --text-secondary: #5e6365;
  --accent: #405df0;
  --accent-text: #3450dc;
  --desk: #e9eaeb;
  --scheme: light;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #26292a;
    --surface: #303334;
    --surface-raised: #3f4145;
    --text: #fff;
    --text-secondary: #b3b7b9;
    --accent-text: #a3b2ff;
    --desk: #111213;
    --scheme: dark;
  }
}

.spacer {
  flex: 1;
}

:where(.system-screen, .system-dialog, .control-panel) {
  color: var(--text);
  color-scheme: var(--scheme);
  font: 16px/22px HankenGrotesk_400Regular;

  :where(h1, h2, h3, p) {
    margin: 0;
  }
  :where(h1, h2, h3, b) {
    font-family: HankenGrotesk_600SemiBold;
    font-weight: normal;
  }
  h1 {
    font-size: 28px;
    line-height: 36px;
    letter-spacing: -0.4px;
  }
  h2 {
    font-size: 20px;
    line-height: 26px;
  }
  small {
    font-size: 14px;
  }
  .secondary {
    color: var(--text-secondary);
  }
  :where(button, input, select) {
    box-sizing: border-box;
    min-height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: 16px;
    background: var(--surface-raised);
    color: inherit;
    font: 14px HankenGrotesk_500Medium;
  }
  button {
    cursor: pointer;
  }
  button:hover {
    filter: brightness(1.12);
  }
  button:active {
    opacity: 0.7;
  }
  :is(button.primary, button[aria-pressed='true']) {
    background: var(--accent);
    color: #fff;
  }
  button.large {
    flex: none;
    min-height: 54px;
    border-radius: 15px;
    font-size: 17px;
  }
}
