import { getTranslator } from "../../src/domain/translator";
import { openApp, openTab, tapControl, waitForOverlaysClosed } from "../support/app";
import { getBoardMagnets } from "../support/board";
import { inspectScreen } from "../support/inspectScreen";
import { getTiles } from "../support/library";
import { expect, test } from "../support/test";

const DEVICE_LOCALES = {
  en: "en-US",
  "zh-Hans": "zh-CN",
  "zh-Hant": "zh-TW",
  ja: "ja-JP",
  ko: "ko-KR",
  es: "es-MX",
};

async function closeSheet(page, t) {
  await page.getByRole("dialog").getByLabel(t("common.close"), { exact: true }).tap();
  await waitForOverlaysClosed(page);
}

async function inspectLibrary(page, { t, language }) {
  await tapControl(page, t("library.groupings.month"), "radio");
  await inspectScreen(page, `${language}/library`);
  await tapControl(page, t("filters.title"));
  await inspectScreen(page, `${language}/filters`);
  await closeSheet(page, t);
  await getTiles(page).first().tap();
  await inspectScreen(page, `${language}/magnet-detail`);
  await tapControl(page, t("magnet.edit"));
  await inspectScreen(page, `${language}/magnet-edit`);
  await tapControl(page, t("common.close"));
  await tapControl(page, t("common.back"));
}

async function inspectBoards(page, { t, language }) {
  await openTab(page, t("tabs.boards"));
  await inspectScreen(page, `${language}/boards`);
  await tapControl(page, t("boards.cardLabel", { name: "Kitchen", count: 9 }));
  await getBoardMagnets(page, "Mount Fuji").tap();
  await inspectScreen(page, `${language}/board-selected`);
  await tapControl(page, t("boardEditor.autoLayout"));
  await inspectScreen(page, `${language}/board-layouts`);
  await closeSheet(page, t);
  await tapControl(page, t("common.back"));
}

async function inspectSettings(page, { t, language }) {
  await openTab(page, t("tabs.settings"));
  await inspectScreen(page, `${language}/settings`);
  await tapControl(page, new RegExp(`^${t("upgrade.tiers.free.title")}`));
  await inspectScreen(page, `${language}/upgrade`);
  await tapControl(page, t("common.close"));
}

async function inspectCapture(page, { t, language }) {
  await openTab(page, t("tabs.library"));
  await tapControl(page, t("library.addMagnets"));
  await inspectScreen(page, `${language}/capture`);
  await tapControl(page, t("capture.camera.action"));
  await tapControl(page, "Two magnets");
  const lastCard = page.getByRole("button", { name: t("review.adjustCandidate", { number: 2 }) });
  await expect(lastCard).toHaveAttribute("aria-busy", "false");
  await inspectScreen(page, `${language}/review`);
  await lastCard.tap();
  await expect(page.getByRole("img", { name: t("adjust.preview") })).toBeVisible();
  await inspectScreen(page, `${language}/adjust`);
}

for (const [language, locale] of Object.entries(DEVICE_LOCALES)) {
  test.describe(`On a device set to ${locale}`, () => {
    test.use({ locale });

    test(`Main screens in ${language}`, async ({ page }) => {
      const translator = getTranslator(language);
      await openApp(page);
      await expect(page.getByText(translator.t("onboarding.startFresh"))).toBeVisible();
      await inspectScreen(page, `${language}/onboarding`);
      await openApp(page, { magnets: 9, boards: 2, language });
      await inspectLibrary(page, translator);
      await inspectBoards(page, translator);
      await inspectSettings(page, translator);
      await inspectCapture(page, translator);
    });
  });
}
