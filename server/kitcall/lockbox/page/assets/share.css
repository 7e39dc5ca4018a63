@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('poppins-regular.woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('poppins-semibold.woff2');
}

:root {
  --background: #f3f5f8;
  --card: #ffffff;
  --text: #16191f;
  --muted: #5b6472;
  --border: #e6e9ee;
  --accent: #0b63ce;
  --on-accent: #ffffff;
  --accent-tint: #eaf1fb;
  --gradient-start: #1668cf;
  --gradient-middle: #8dbdf0;
  --warning: #8a4b00;
  --warning-tint: #ffefd2;
  --danger: #b3202a;
  --danger-tint: #fde3e4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1116;
    --card: #1a1f27;
    --text: #f2f4f7;
    --muted: #a0a9b6;
    --border: #2a313c;
    --accent: #6db1ff;
    --on-accent: #08213f;
    --accent-tint: #222c3b;
    --gradient-start: #12407c;
    --gradient-middle: #122440;
    --warning: #ffc777;
    --warning-tint: #3a2a10;
    --danger: #ff9da3;
    --danger-tint: #431a1e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 48px 14px 32px;
  background: linear-gradient(
      var(--gradient-start) 220px,
      var(--gradient-middle) 340px,
      var(--background) 460px
    )
    no-repeat 0 0 / 100% 460px var(--background);
  color: var(--text);
  font:
    0.875rem/1.45 Poppins,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  color: #ffffff;
  font-size: 1.375rem;
  font-weight: 600;
}

main {
  display: flow-root;
  max-width: 420px;
  margin: 88px auto 20px;
  padding: 0 20px 24px;
  border-radius: 28px;
  background: var(--card);
  box-shadow: 0 8px 32px rgb(14 17 22 / 10%);
}

.emblem {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin: -52px auto 12px;
  border: 6px solid var(--card);
  border-radius: 32px;
  background: var(--accent-tint);
  color: var(--accent);
}
[data-state='expired'] .emblem {
  background: var(--warning-tint);
  color: var(--warning);
}
[data-state='failed'] .emblem {
  background: var(--danger-tint);
  color: var(--danger);
}
.emblem svg {
  width: 44px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin-bottom: 6px;
  font-size: 1.375rem;
  line-height: 1.3;
}
p,
dt {
  color: var(--muted);
}

progress {
  width: 60%;
  margin-top: 20px;
  accent-color: var(--accent);
}

dl {
  margin-top: 16px;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
dt {
  flex: none;
}
dd {
  font-weight: 600;
  text-align: right;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--accent-tint);
  color: var(--accent);
}
.button + .button.secondary {
  margin-top: 8px;
}
.button:hover {
  filter: brightness(1.08);
}
.button:active {
  filter: brightness(0.92);
}
.button:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 3px;
}

footer {
  max-width: 360px;
  margin: 0 auto;
  font-size: 0.78rem;
}

.button[hidden],
body:not([data-state='loading']) [data-for='loading'],
body:not([data-state='ready']) [data-for='ready'],
body:not([data-state='expired']) [data-for='expired'],
body:not([data-state='failed']) [data-for='failed'] {
  display: none;
}
