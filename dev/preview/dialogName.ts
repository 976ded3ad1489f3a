function nameDialog(): void {
  const dialog = document.querySelector('[role="dialog"]');
  const headings = [...(dialog?.querySelectorAll('[role="heading"]') ?? [])];
  dialog?.setAttribute('aria-label', headings.at(-1)?.textContent ?? '');
}

/**
 * Names the open sheet after its title. A browser's dialog needs a name, which a phone's modal
 * does not, and the sheet library has no prop for it.
 */
export function nameDialogs(): void {
  new MutationObserver(nameDialog).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['role'],
  });
}
