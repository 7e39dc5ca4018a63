/** Runs in the page. Unlike a phone, it also enlarges texts that limit their own scaling. */
export function scaleText(scale: number): void {
  const selector = ':is([dir="auto"], input, textarea):not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}
