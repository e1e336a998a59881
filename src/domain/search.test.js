import * as fc from "fast-check";
import { foldSearchText, searchMagnets } from "./search";

const SEED = 5;

function isFound(query, fields) {
  return searchMagnets([{ name: "", place: null, story: "", ...fields }], query).length === 1;
}

test.each([
  ["malmo", "Malmö"],
  ["MALMÖ", "malmo"],
  ["tromso", "Tromsø"],
  ["lodz", "Łódź"],
  ["istanbul", "İstanbul"],
  ["diyarbakir", "Diyarbakır"],
  ["da nang", "Đà Nẵng"],
  ["thingvellir", "Þingvellir"],
  ["giessen", "Gießen"],
  ["coruna", "A Coruña"],
  ["malaga", "Ma\u0301laga"],
  ["ροδος", "ΡΌΔΟΣ"],
  ["ＲＯＭＡ", "Roma"],
  ["ｶﾞﾗｽ", "ガラス"],
  ["ろーま", "ローマ"],
  ["cote d'azur", "Côte d’Azur"],
  ["xian", "Xi'an"],
  ["hawaii", "Hawaiʻi"],
  ["st. peter’s", "St Peters"],
  ["mont-saint-michel", "Mont Saint Michel"],
  ["“big ben”", "Big Ben"],
  ["サン・フランシスコ", "サンフランシスコ"],
  ["台北", "臺北"],
  ["臺南", "台南"],
  ["  new \u3000 york ", "New York"],
  ["北京，长城", "在北京爬长城"],
  ["서울", "서울".normalize("NFD")],
  ["❤", "I ❤️ NY"],
])("%j finds %j", (query, name) => {
  expect(isFound(query, { name })).toBe(true);
});

test.each([
  ["か", "が"],
  ["は", "パ"],
  ["ｶ", "ｶﾞ"],
  ["서우", "서울"],
  ["и", "й"],
  [".*", "Rome"],
  ["rome paris", "Rome"],
])("%j does not find %j", (query, name) => {
  expect(isFound(query, { name })).toBe(false);
});

test("words match in any order across name, place and story", () => {
  const fields = { name: "Lucky cat", place: "Kyoto", story: "Bought in\nthe rain." };

  expect(isFound("rain kyo cat", fields)).toBe(true);
});

test("a word does not match across two fields", () => {
  expect(isFound("catkyoto", { name: "Cat", place: "Kyoto" })).toBe(false);
});

test("a missing place is not searchable as text", () => {
  expect(isFound("null", { name: "Cat" })).toBe(false);
});

test("a blank query finds every magnet", () => {
  expect(isFound(" \u3000", { name: "Cat" })).toBe(true);
});

test("any text finds itself", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), (story) => {
    expect(isFound(story, { story })).toBe(true);
  });

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test("composed and decomposed text fold to the same form", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), (text) => {
    expect(foldSearchText(text.normalize("NFD"))).toBe(foldSearchText(text));
  });

  fc.assert(property, { seed: SEED, numRuns: 500 });
});
