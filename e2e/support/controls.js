/** Screens beneath the top one stay in the document, so every locator keeps only what is shown. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function pressControl(page, name, role) {
  return findControl(page, name, role).click();
}

/** `name` is the tab's route name in any language: 'Home', 'Map', 'Trails', 'Cruises', 'Quests'. */
export function openTab(page, name) {
  return page.getByTestId(`tab-${name}`).click();
}
