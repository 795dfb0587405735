@import './theme.css';
@import './controls.css';

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

html {
  scroll-padding-bottom: 7rem;
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex-direction: column;
  max-width: 640px;
  min-height: 100vh;
  /* Centred under the app's header, with or without a scroll bar. */
  margin-left: max(0px, 50vw - 320px);
}

h1,
h2 {
  font-size: 1.0625rem;
  font-weight: 800;
  line-height: 1.3;
  outline: none;
}
b {
  font-weight: 600;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.muted {
  color: var(--muted);
}
.good {
  color: var(--good);
}
.bad {
  color: var(--bad);
}
.aside {
  padding: 0 8px;
  text-align: center;
}

.content,
.card,
.notice {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.content {
  flex: 1;
  padding: 8px 16px 16px;
}
.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 5%);
}
.card > header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.card > h2 + p {
  margin-top: -8px;
}

.notice {
  margin: auto 8px;
  padding-bottom: 15vh;
  text-align: center;
}
.notice h1 {
  font-size: 1.25rem;
}
.notice .tile {
  align-self: center;
  width: 64px;
  height: 64px;
  border-radius: 20px;
  font-size: 30px;
}
.notice button {
  margin-top: 12px;
}

.tile,
.chevron {
  flex: none;
  font: 20px/1 Ionicons;
}
.tile {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
}
.chevron {
  color: var(--muted);
  font-size: 18px;
}
.document::before {
  content: '\f2b3';
}
.flask::before {
  content: '\f31f';
}
.check::before {
  content: '\f21d';
}
.clock::before {
  content: '\f5dd';
}
.chevron::before {
  content: '\f23b';
}

ul {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;
}
li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
li > b {
  flex: none;
  max-width: 75%;
  text-align: right;
}
.examples {
  padding-top: 12px;
  border-top: 1px solid var(--line);
  font-size: 0.8125rem;
}
.extras .quiet,
summary {
  padding-inline: 0;
  text-align: left;
}
summary {
  padding-block: 12px;
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25rem;
  cursor: pointer;
}
.extras {
  margin-bottom: -8px;
}
.lines {
  flex: 1;
  min-width: 0;
}

.footer {
  position: sticky;
  bottom: 0;
  padding: 0 16px env(safe-area-inset-bottom);
  background: var(--page);
}
.actions:not(:empty) {
  display: flex;
  gap: 8px;
  padding: 12px 0 16px;
}
.actions .primary {
  flex: 1;
}
[role='status']:not(:empty) {
  padding: 12px 0 4px;
  font-weight: 600;
  text-align: center;
}
[role='alert'] {
  margin: 12px 0;
  padding: 12px 16px;
  border: 1px solid var(--bad);
  border-radius: 16px;
  background: var(--card);
  color: var(--bad);
}
progress {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  accent-color: var(--accent);
}

/* Most replies come at once, and then no sign of waiting should flash by. */
[inert] {
  opacity: 0.5;
  transition: opacity 0s 200ms;
}
.working,
progress {
  animation: appear 200ms step-end;
}
@keyframes appear {
  from {
    position: absolute;
    opacity: 0;
  }
}
