import { evaluate as isDeepEqual } from "@tanstack/react-form";

/** Returns a PATCH body that leaves alone what changed on the server while the editor was open. */
export function pickChangedFields<Fields extends object>(initialFields: Fields, fields: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (!isDeepEqual(initialFields[name], fields[name])) changes[name] = fields[name];
  }
  return changes;
}
