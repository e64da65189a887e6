.workbench {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  padding: 24px 32px;
  overflow-x: auto;
  background: var(--desk);
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 32px;
  background: #0e1a29;
  box-shadow:
    0 0 0 7px #050506,
    0 0 0 8px #474b4d,
    0 24px 60px #0005;
}
.workbench iframe[data-orientation='landscape'] {
  width: 844px;
  height: 390px;
}

.control-panel {
  box-sizing: border-box;
  overflow-y: auto;
  font-size: 14px;
  scrollbar-width: thin;
}
.workbench .control-panel {
  flex: 0 1 720px;
  min-width: 330px;
  height: min(844px, 100%);
  padding: 20px;
  border-radius: 28px;
  background: var(--background);
}
.phone .control-panel {
  position: absolute;
  inset: 0;
  padding: 16px;
  background: var(--background);
}

.control-sections {
  margin-top: 14px;
  columns: 330px;
  column-gap: 12px;
}
.control-section {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 15px;
  background: var(--surface);
  break-inside: avoid;
}
.control-section h3 {
  color: var(--text-secondary);
  font-size: 13px;
}
.control-row {
  display: flex;
  align-items: center;
  gap: 5px;
  min-height: 32px;
}
.control-row button {
  flex: none;
  padding: 0 11px;
}
.control-row :is(input, select) {
  min-width: 0;
}

.control-row input[role='switch'] {
  width: 38px;
  height: 22px;
  min-height: 0;
  margin: 0;
  padding: 0;
  appearance: none;
  background: radial-gradient(circle, var(--text-secondary) 7.5px, transparent 8.5px) left / 22px
    no-repeat var(--surface-raised);
  cursor: pointer;
  transition: background-position 150ms;
}
.control-row input[role='switch']:checked {
  background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) right / 22px no-repeat
    var(--accent);
}

.notification {
  display: flex;
  flex-direction: column;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--background);
  overflow-wrap: anywhere;
}
.notification .control-row {
  margin-top: 6px;
}
