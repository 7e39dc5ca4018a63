/** Runs in the page. Describes each visible control that has no name or is under `minSize` points. */
export function findAccessibilityProblems(minSize: number): string[] {
  const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'];
  const controls = document.querySelectorAll<HTMLElement>(
    ['input', 'textarea', ...roles.map(role => `[role="${role}"]`)].join(),
  );
  return [...controls]
    .filter(control => control.checkVisibility({visibilityProperty: true}))
    .filter(control => !control.closest('[aria-hidden="true"], [inert]'))
    .flatMap(control => {
      const {offsetWidth: width, offsetHeight: height} = control;
      const role = control.role ?? control.localName;
      const name = (control.ariaLabel ?? control.textContent ?? '').trim();
      if (name === '') {
        return [`${role} of ${width}×${height} has no accessible name`];
      }
      return Math.min(width, height) < minSize
        ? [`${role} "${name}" is ${width}×${height}, under ${minSize} points`]
        : [];
    });
}
