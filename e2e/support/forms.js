/** Fills the visible text fields named by the keys of `textsByLabel`. */
async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

/** Taps the button called `name`, inside `scope`: a page or a locator. */
function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function chooseMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

module.exports = { chooseMenuAction, fillFields, pressButton };
