import type { en } from "../en";
import { assistant } from "./assistant";
import { auth } from "./auth";
import { common } from "./common";
import { dashboard } from "./dashboard";
import { errors } from "./errors";
import { following } from "./following";
import { form } from "./form";
import { home } from "./home";
import { location } from "./location";
import { map } from "./map";
import { menuEditor } from "./menuEditor";
import { notifications } from "./notifications";
import { offer } from "./offer";
import { offerEditor } from "./offerEditor";
import { onboarding } from "./onboarding";
import { profile } from "./profile";
import { report } from "./report";
import { restaurant } from "./restaurant";
import { restaurantEditor } from "./restaurantEditor";
import { scan } from "./scan";
import { search } from "./search";

export const sq: typeof en = {
  assistant,
  auth,
  common,
  dashboard,
  errors,
  following,
  form,
  home,
  location,
  map,
  menuEditor,
  notifications,
  offer,
  offerEditor,
  onboarding,
  profile,
  report,
  restaurant,
  restaurantEditor,
  scan,
  search,
};
