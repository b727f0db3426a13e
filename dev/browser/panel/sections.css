.panel .stopped,
.panel .moved {
  padding: 3px 10px;
  border-radius: 9px;
  background: var(--warning);
  color: var(--warning-text);
}

.panel .guide {
  border: 0;
  background: linear-gradient(135deg, var(--brand), var(--brand-deep));
  color: #fff;

  ol {
    display: grid;
    gap: 9px;
    margin: 2px 0 6px;
    padding: 0;
    list-style: none;
  }
  li {
    position: relative;
    padding-left: 28px;
    line-height: 20px;
  }
  li::before {
    content: counter(list-item);
    position: absolute;
    left: 0;
    width: 20px;
    border-radius: 50%;
    background: #ffffff2b;
    font: 11px/20px Inter-Bold;
    text-align: center;
  }
  b {
    color: #a7f3d0;
  }
}

.accounts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(172px, 1fr));
  gap: 8px;
  margin: 4px 0;

  &:empty {
    display: none;
  }
  button {
    display: flex;
    align-items: center;
    gap: 10px;
    min-width: 0;
    padding: 10px;
    border-radius: 14px;
    color: inherit;
    font-size: 14px;
    line-height: 20px;
    text-align: left;
  }
  [aria-pressed='true'] {
    border-color: var(--brand-text);
    background: var(--brand-tint);
  }
  img {
    width: 40px;
    height: 40px;
    border-radius: 50%;
  }
}

.panel time {
  font: 14px/20px Inter-SemiBold;
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 4px 0;

  button {
    flex: 1;
    height: 34px;
  }
}

.trip {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}

.code {
  color: var(--muted);

  button {
    margin-left: 4px;
    border-color: var(--brand-text);
    background: var(--brand-tint);
  }
  b {
    font: 15px Inter-ExtraBold;
    letter-spacing: 1px;
  }
}

.letters {
  /* Fixed, so that arriving mail moves none of the switches below. */
  height: max(130px, 100vh - 770px);
  overflow-y: auto;
  scrollbar-width: thin;

  details + details {
    border-top: 1px solid var(--line);
  }
  summary {
    padding: 4px 0;
    cursor: pointer;
  }
  summary:hover,
  [open] summary {
    color: var(--brand-text);
  }
  details p {
    margin-bottom: 6px;
    padding: 8px 10px;
    border-radius: 9px;
    background: var(--sunken);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}
