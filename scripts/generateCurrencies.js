// Usage: npm run currencies
// Hermes has no Intl.DisplayNames, so the currency and country names ship as a table.
import { writeFileSync } from "node:fs";
import cldr from "cldr-core/supplemental/currencyData.json";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import uniq from "lodash/uniq";
import { LANGUAGE_NAMES } from "@/constants/languages";

const OUTPUT_PATH = "src/constants/currencies.json";
// An old souvenir was paid for in lire or pesetas, which ended in 2002.
const EARLIEST_WITHDRAWAL_DATE = "2002-01-01";

function listUsages() {
  return Object.entries(cldr.supplemental.currencyData.region)
    .flatMap(([region, usages]) =>
      usages.flatMap(Object.entries).map(([code, usage]) => ({ region, code, ...usage })),
    )
    .filter(({ _tender, _to }) => _tender !== "false" && (!_to || _to >= EARLIEST_WITHDRAWAL_DATE));
}

function getDisplayNames(type, codes) {
  return mapValues(LANGUAGE_NAMES, (_, language) => {
    const displayNames = new Intl.DisplayNames(language, { type, fallback: "none" });
    const englishNames = new Intl.DisplayNames("en", { type });
    return codes.map((code) => displayNames.of(code) ?? englishNames.of(code)).join(", ");
  });
}

function buildCurrency(code, usages) {
  const currentUsages = usages.filter((usage) => !usage._to);
  const isWithdrawn = currentUsages.length === 0;
  const regions = uniq((isWithdrawn ? usages : currentUsages).map((usage) => usage.region));
  return {
    code,
    isWithdrawn,
    names: getDisplayNames("currency", [code]),
    countries: getDisplayNames("region", regions),
  };
}

const usagesByCode = groupBy(listUsages(), "code");
const rows = Object.keys(usagesByCode)
  .sort()
  .map((code) => JSON.stringify(buildCurrency(code, usagesByCode[code])));
writeFileSync(OUTPUT_PATH, `[\n${rows.join(",\n")}\n]\n`);
console.log(`Wrote ${rows.length} currencies to ${OUTPUT_PATH}`);
