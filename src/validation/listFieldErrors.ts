import { type ClassConstructor, plainToInstance } from "class-transformer";

import type { Schemas } from "@/api/types";

import { Validator } from "./classValidator";

export type FieldError = Schemas["FieldError"];

/** Selects the validation group. A draft may lack one language; published content may not. */
export type SubmitAction = "draft" | "publish";

const validator = new Validator();

/** Converts `values` to an instance of `model`, and returns the first error of each field. */
export function listFieldErrors(model: ClassConstructor<object>, values: object, action: SubmitAction): FieldError[] {
  return validator
    .validateSync(plainToInstance(model, values), { groups: [action], always: true })
    .flatMap(({ contexts = {} }) => Object.values<FieldError>(contexts))
    .filter((error, index, errors) => errors.findIndex(({ field }) => field === error.field) === index);
}
