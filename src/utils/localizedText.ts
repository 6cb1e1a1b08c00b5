import type { Language, LocalizedText } from "@/api/types";

export const LANGUAGES: Language[] = ["sq", "en"];
export const EMPTY_TEXT: LocalizedText = { sq: "", en: "" };

export function hasText(text: string): boolean {
  return text.trim() !== "";
}

export function hasAnyLanguage(text: LocalizedText): boolean {
  return hasText(text.sq) || hasText(text.en);
}

export function getOtherLanguage(language: Language): Language {
  return language === "sq" ? "en" : "sq";
}

/** Returns the empty language of a text that has exactly one. */
export function findMissingLanguage(text: LocalizedText): Language | undefined {
  return hasAnyLanguage(text) ? LANGUAGES.find((language) => !hasText(text[language])) : undefined;
}
