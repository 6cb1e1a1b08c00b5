import { i18n } from ".";

const USER_TEXTS = ["{{total}}", "{{- position}}", "{{count}}", "$t(common.back)", "$& $1", "<b>Mish & djathë</b>"];

it.each(USER_TEXTS)("keeps %s as typed before other variables", (name) => {
  expect(i18n.t("menuEditor.reorder.moved", { name, position: 2, total: 5 })).toBe(`${name}: 2 of 5`);
});

it.each(USER_TEXTS)("keeps %s as typed after another variable", (title) => {
  expect(i18n.t("dashboard.offer.actionLabel", { action: "Edit", title })).toBe(`Edit: ${title}`);
});
