@font-face {
  font-family: Poppins-Regular;
  src: url('../../../assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../../assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../../assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../../../assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}

*,
::before,
::after {
  box-sizing: border-box;
}

html {
  background: var(--background);
}

body {
  margin: 0;
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
}

h2 {
  font: var(--font-title);
}

h3 {
  font: var(--font-row);
}

strong {
  font-family: Poppins-SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

small {
  color: var(--muted-text);
  font: var(--font-caption);
}

a {
  color: var(--accent);
  font: var(--font-label);
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button:enabled,
select:enabled {
  cursor: pointer;
}

input[type='checkbox'] {
  accent-color: var(--accent);
}

svg {
  flex: none;
}

svg.lucide {
  width: var(--sizes-icon);
  height: var(--sizes-icon);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
