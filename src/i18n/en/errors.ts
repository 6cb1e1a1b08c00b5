import type { ApiErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";

const request: Record<ApiErrorCode, string> = {
  timeout: "That took too long. Check your connection and try again.",
  network: "We couldn’t reach Pjata. Check your connection and try again.",
  cancelled: "That was interrupted. Try again.",
  validation_failed: "Some details aren’t right. Check them and try again.",
  unauthenticated: "You’ve been signed out. Sign in again to continue.",
  forbidden: "Only restaurant owners can do this.",
  consent_required: "Allow the AI features first, then try again.",
  not_found: "This is no longer available.",
  already_exists: "This has already been saved.",
  invalid_state: "This has changed in the meantime. Take another look and try again.",
  limit_reached: "You’ve reached the limit, so no more can be added.",
  restaurant_suspended: "This restaurant is suspended, so it can’t publish.",
  payload_too_large: "That’s too large to send. Photos can be up to 10 MB.",
  image_unsupported: "That file isn’t a JPEG or PNG photo. Choose another one.",
  image_corrupt: "That photo is damaged. Choose another one.",
  image_too_large: "That photo is too large. The limit is 10 MB and 25 megapixels.",
  rate_limited: "Too many tries for now. Wait a while and try again.",
  mail_unavailable: "We couldn’t send the email. Try again in a moment.",
  model_not_configured: "Translation and the assistant aren’t switched on yet.",
  model_busy: "The AI service is busy. Try again in a moment.",
  model_failed: "The AI service didn’t give a usable answer. Try again.",
  service_unavailable: "Pjata is unavailable right now. Try again in a moment.",
  internal_error: "Something went wrong on our side. Try again in a moment.",
};

const field: Record<Schemas["FieldErrorCode"], string> = {
  required: "Fill this in.",
  invalid: "This doesn’t look right.",
  too_long: "This is too long.",
  too_small: "Enter a number above zero.",
  too_large: "This number is too large.",
  not_found: "This no longer exists. Choose another.",
  invalid_email: "Enter an email like name@example.com.",
  invalid_phone: "Enter a full number, like 069 200 0000.",
  invalid_price: "Enter a price in whole lek, like 450.",
  code_incorrect: "That code isn’t right. Check it and try again.",
  code_expired: "That code no longer works. Ask for a new one.",
  hours_overlap: "The two shifts overlap.",
  not_above_offer_price: "The usual price must be higher than the offer price.",
  not_after_start: "The offer must end after it starts.",
  spans_multiple_days: "Daily offers end by midnight of the day they start.",
  duration_too_long: "Last-minute offers last 4 hours at most.",
  in_the_past: "This time has already passed.",
};

export const errors = { request, field };
