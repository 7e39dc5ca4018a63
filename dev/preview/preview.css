@font-face {
  font-family: 'Poppins-Regular';
  font-weight: 100 900;
  src: url('/assets/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  font-weight: 100 900;
  src: url('/assets/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  font-weight: 100 900;
  src: url('/assets/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'Poppins-Bold';
  font-weight: 100 900;
  src: url('/assets/assets/fonts/Poppins-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The phone */

.phone,
.phone #root {
  display: flex;
  flex: 1;
  overflow: hidden;
}
.phone * {
  scrollbar-width: none;
}
.phone input,
.phone textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
.phone textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.phone > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

/* In a screen hidden with display: none, FlashList measures no height and mounts every row. */
.phone #root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.phone::before,
.phone::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}
.phone::before {
  content: '9:41';
  top: 14px;
  left: 34px;
  color: #fff;
  font: 14px 'Poppins-SemiBold';
}
.phone::after {
  content: '';
  bottom: 7px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: #8b94a3;
}

/* The frame and its controls */

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  color: #16191f;
  background: #d5dae1;
  font:
    13px/20px 'Poppins-Regular',
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #0e1116;
  border-radius: 52px;
  background: #0e1116;
  box-shadow: 0 24px 60px #16191f40;
}
.workbench aside {
  display: grid;
  gap: 12px;
  width: 360px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.workbench section {
  display: grid;
  gap: 8px;
  padding: 16px 20px;
  border-radius: 24px;
  background: #fff;
}
.workbench h2 {
  margin: 0;
  font: 15px/21px 'Poppins-SemiBold';
}
.workbench p {
  margin: 0;
  color: #5b6472;
}
.workbench [role='alert'] {
  color: #b3202a;
}
.workbench label,
.workbench form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}
.workbench form label {
  flex: 1;
}
.workbench input[type='text'],
.workbench select {
  box-sizing: border-box;
  width: 160px;
  height: 32px;
  padding: 0 12px;
  border: 1px solid #c3c9d3;
  border-radius: 16px;
  background: #fff;
  font: inherit;
}
.workbench input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #0b63ce;
}
.workbench button {
  min-width: 64px;
  height: 32px;
  border: 0;
  border-radius: 16px;
  color: #0b63ce;
  background: #eaf1fb;
  font: 13px 'Poppins-SemiBold';
  cursor: pointer;
}
.workbench code {
  color: #16191f;
  user-select: all;
}

/* React Native does not shrink a child unless it is told to. */
svg {
  flex-shrink: 0;
}
