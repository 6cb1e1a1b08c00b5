// Property decorators for form models. Babel requires each decorated property to have an initializer.
import { Transform } from "class-transformer";

import type { Language, LocalizedText } from "@/api/types";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_PRICE_LEK } from "@/constants/limits";
import { hasAnyLanguage, hasText, LANGUAGES } from "@/utils/localizedText";
import { parsePrice } from "@/utils/parsePrice";

import { ValidateBy } from "./classValidator";
import type { FieldError, SubmitAction } from "./listFieldErrors";

interface Rule<Value, Model> {
  code: FieldError["code"];
  isValid: (value: Value, model: Model) => boolean;
  /** Limits the rule to one action. */
  action?: SubmitAction;
  /** Reports the error on `<property>.<subfield>`. */
  subfield?: string;
}

/** Checks `rules` in order. A field reports the code of its first rule that fails. */
export function Satisfies<Value, Model = unknown>(...rules: Rule<Value, Model>[]): PropertyDecorator {
  return (target, property) => {
    for (const { code, isValid, action, subfield } of rules) {
      const field = subfield ? `${String(property)}.${subfield}` : String(property);
      ValidateBy(
        {
          name: `${field}:${code}`,
          // class-validator types the model under validation as `object`.
          validator: { validate: (value, context) => isValid(value, context?.object as Model) },
        },
        { message: code, context: { field, code } satisfies FieldError, groups: action && [action] },
      )(target, property);
    }
  };
}

/** Counts code points, as the server does. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return [...text.trim()].length <= maxLength;
}

export function IsRequiredText(maxLength: number): PropertyDecorator {
  return Satisfies<string>(
    { code: "required", isValid: hasText },
    { code: "too_long", isValid: (text) => isWithinLength(text, maxLength) },
  );
}

function buildLanguageRules(language: Language, maxLength: number): Rule<LocalizedText, unknown>[] {
  return [
    {
      code: "required",
      subfield: language,
      action: "publish",
      isValid: (text) => hasText(text[language]) || !hasAnyLanguage(text),
    },
    { code: "too_long", subfield: language, isValid: (text) => isWithinLength(text[language], maxLength) },
  ];
}

/** Requires one language in a draft, and both to publish. */
export function IsLocalizedName(): PropertyDecorator {
  return Satisfies<LocalizedText>(
    ...LANGUAGES.flatMap((language): Rule<LocalizedText, unknown>[] => [
      { code: "required", subfield: language, isValid: hasAnyLanguage },
      ...buildLanguageRules(language, MAX_NAME_LENGTH),
    ]),
  );
}

/** Requires both languages or neither to publish. */
export function IsLocalizedDescription(): PropertyDecorator {
  return Satisfies(...LANGUAGES.flatMap((language) => buildLanguageRules(language, MAX_DESCRIPTION_LENGTH)));
}

/** Accepts a number, null or typed text. Text becomes the result of `parsePrice` in the model. */
export function IsPrice({ isOptional = false } = {}): PropertyDecorator {
  return (target, property) => {
    Transform(({ value }) => (typeof value === "string" ? parsePrice(value) : value))(target, property);
    Satisfies<number | null>(
      { code: "required", isValid: (price) => isOptional || price !== null },
      { code: "invalid_price", isValid: (price) => price === null || Number.isInteger(price) },
      { code: "too_small", isValid: (price) => price === null || price > 0 },
      { code: "too_large", isValid: (price) => price === null || price <= MAX_PRICE_LEK },
    )(target, property);
  };
}
