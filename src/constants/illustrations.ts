// The images are Microsoft's Fluent 3D emoji (MIT). Per-file imports keep the rest of the set out of the bundle.
import globe from "@lobehub/fluent-emoji-3d/assets/1f30d.webp";
import fastFood from "@lobehub/fluent-emoji-3d/assets/1f354.webp";
import pizza from "@lobehub/fluent-emoji-3d/assets/1f355.webp";
import grill from "@lobehub/fluent-emoji-3d/assets/1f356.webp";
import pasta from "@lobehub/fluent-emoji-3d/assets/1f35d.webp";
import asian from "@lobehub/fluent-emoji-3d/assets/1f363.webp";
import dessert from "@lobehub/fluent-emoji-3d/assets/1f370.webp";
import traditional from "@lobehub/fluent-emoji-3d/assets/1f372.webp";
import breakfast from "@lobehub/fluent-emoji-3d/assets/1f373.webp";
import plate from "@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp";
import published from "@lobehub/fluent-emoji-3d/assets/1f389.webp";
import wave from "@lobehub/fluent-emoji-3d/assets/1f44b.webp";
import location from "@lobehub/fluent-emoji-3d/assets/1f4cd.webp";
import menu from "@lobehub/fluent-emoji-3d/assets/1f4dc.webp";
import draft from "@lobehub/fluent-emoji-3d/assets/1f4dd.webp";
import offline from "@lobehub/fluent-emoji-3d/assets/1f4e1.webp";
import mail from "@lobehub/fluent-emoji-3d/assets/1f4ec.webp";
import camera from "@lobehub/fluent-emoji-3d/assets/1f4f8.webp";
import search from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import bell from "@lobehub/fluent-emoji-3d/assets/1f514.webp";
import trash from "@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp";
import error from "@lobehub/fluent-emoji-3d/assets/1f615.webp";
import healthy from "@lobehub/fluent-emoji-3d/assets/1f957.webp";
import byrek from "@lobehub/fluent-emoji-3d/assets/1f967.webp";
import seafood from "@lobehub/fluent-emoji-3d/assets/1f990.webp";
import cook from "@lobehub/fluent-emoji-3d/assets/1f9d1-200d-1f373.webp";
import clock from "@lobehub/fluent-emoji-3d/assets/23f0.webp";
import cafe from "@lobehub/fluent-emoji-3d/assets/2615.webp";
import sparkles from "@lobehub/fluent-emoji-3d/assets/2728.webp";
import heart from "@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp";

export const illustrations = {
  asian,
  bell,
  breakfast,
  byrek,
  cafe,
  camera,
  clock,
  cook,
  dessert,
  draft,
  error,
  fastFood,
  globe,
  grill,
  healthy,
  heart,
  location,
  mail,
  menu,
  offline,
  pasta,
  pizza,
  plate,
  published,
  seafood,
  search,
  sparkles,
  traditional,
  trash,
  wave,
};

export type IllustrationName = keyof typeof illustrations;
