.panel {
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    margin-bottom: 12px;
    padding: 12px 14px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--surface);
  }

  h2 {
    margin: 0;
    font: 15px/28px Inter-Bold;
  }

  p,
  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  b {
    font-family: Inter-SemiBold;
    font-weight: normal;
  }

  small,
  .hint {
    color: var(--muted);
    font: 12px/16px Inter-Regular;
  }

  hr {
    margin: 4px 0;
    border: 0;
    border-top: 1px solid var(--line);
  }

  :focus-visible,
  label:has(:focus-visible) {
    outline: 2px solid var(--brand-text);
    outline-offset: -1px;
  }
}

:where(.panel) :is(button, select) {
  min-height: 28px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 9px;
  background: var(--surface);
  color: var(--brand-text);
  font: 12px/16px Inter-SemiBold;
  white-space: nowrap;
  cursor: pointer;

  &:hover:enabled {
    background: var(--brand-tint);
  }
  &:disabled {
    color: var(--muted);
    opacity: 0.55;
    cursor: default;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 4px 6px;

  > :first-child {
    flex: 1;
    white-space: nowrap;
  }
  > select {
    max-width: 190px;
  }
}

.lines {
  display: grid;
  min-width: 0;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: 9px;
  background: var(--sunken);

  label {
    position: relative;
    min-width: 48px;
    padding: 4px 8px;
    border-radius: 7px;
    color: var(--muted);
    font: 12px/16px Inter-Medium;
    text-align: center;
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  /* Anything but the default stands out, so that it is not left on by mistake. */
  label:has(:checked) {
    background: var(--warning);
    color: var(--warning-text);
    box-shadow: 0 1px 2px #0003;
  }
  label:first-child:has(:checked) {
    background: var(--surface);
    color: var(--brand-text);
  }
}

.copyable {
  color: var(--muted);
  font-family: Inter-Regular;

  b {
    margin-right: 4px;
    color: var(--brand-text);
    font-variant-numeric: tabular-nums;
  }
}
