button,
input,
select {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
select,
.tick {
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
:focus-visible:not(h1) {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
button:active {
  opacity: 0.8;
}
@media (prefers-reduced-motion: no-preference) {
  button {
    transition: transform 100ms;
  }
  button:active {
    transform: scale(0.98);
  }
}

.primary {
  min-height: 56px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--accent);
  box-shadow: 0 6px 14px #ef772533;
  color: var(--on-accent);
  font-size: 1.0625rem;
  font-weight: 800;
  line-height: 1.3;
}
.quiet {
  flex: none;
  padding: 8px 12px;
  border-radius: 12px;
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 600;
}

.row,
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
  text-align: left;
}
.row {
  min-height: 56px;
  padding: 10px 12px;
  border: 1px solid var(--line);
  border-radius: 16px;
}
.row + .row {
  margin-top: -4px;
}
.tick input {
  flex: none;
  width: 22px;
  accent-color: var(--accent);
}

.field {
  display: grid;
  flex: 1;
  gap: 4px;
  min-width: 0;
}
.field label {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}
/* Under 16 px, an iPhone zooms in on a field that gets the focus. */
.field input,
.field select {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  font-size: 1rem;
  text-overflow: ellipsis;
}
/* The browser's own arrow touches the rounded border. */
.field select {
  appearance: none;
  padding-right: 28px;
  background: conic-gradient(from -45deg at 50% 100%, var(--muted) 90deg, transparent 0) right 12px center /
    12px 6px no-repeat var(--card);
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
}
.pair {
  display: flex;
  gap: 8px;
}
.pair:empty {
  display: none;
}
.pair > :first-child {
  flex: 2;
}
