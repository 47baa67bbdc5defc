import { expect, test } from "@playwright/test";
import { firstYearOfSeasonAt } from "../../dev/demo/kickoffs.js";
import { LOGINS } from "../../dev/logins.js";

const LEAGUE = `eccellenza-${firstYearOfSeasonAt(Date.now())}`;

const button = (page, name) => page.getByRole("button", { name }).last();
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function signIn(page, { email, password, displayName }) {
  await page.goto("/profilo");
  await button(page, /^Accedi$/).click();
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, /^Accedi$/).click();
  await expect(shown(page, displayName)).toBeVisible();
}

function keepPicture(page, name) {
  return page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

test("a reporter's goal reaches a parent who has the match open", async ({ page, browser }) => {
  const parent = await browser.newPage();
  await parent.goto(`/partita/${LEAGUE}-16-1`);
  await signIn(page, LOGINS.desk);
  page.on("dialog", (dialog) => dialog.accept());

  await page.goto(`/partita/${LEAGUE}-16-1`);
  await button(page, /^Gestisci/).click();
  await button(page, /Console diretta/).click();
  await button(page, /Calcio d'inizio/).click();
  await page
    .getByRole("button", { name: /^Gol (?!su rigore)/ })
    .first()
    .click();

  await expect(shown(parent, "Gol · 1–0")).toBeVisible();
  await keepPicture(page, "console");
  await keepPicture(parent, "match");
});

test("a scout goes from the table to a team, subscribes there, and finds it unlocked", async ({
  page,
}) => {
  await page.goto(`/competizione/${LEAGUE}`);
  await expect(shown(page, "Pratolungo")).toBeVisible();
  await keepPicture(page, "table");

  await shown(page, "Pratolungo").click();
  await button(page, "Abbonati").click();
  await expect(shown(page, "Annuale")).toBeVisible();
  await button(page, "Attiva l'abbonamento").click();

  await expect(shown(page, "Ultimi risultati")).toBeVisible();
  await keepPicture(page, "team");
});
