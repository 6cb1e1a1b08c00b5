import type { report as en } from "../en/report";

export const report: typeof en = {
  titles: { restaurant: "Raporto restorantin", offer: "Raporto ofertën", chat_message: "Raporto përgjigjen" },
  notice: "Moderatorët tanë do ta shqyrtojnë. Restoranti nuk e sheh kush e ka raportuar.",
  replyNotice: "Moderatorët tanë do të shohin këtë përgjigje dhe pyetjen para saj, por asgjë tjetër nga biseda jote.",
  reason: "Çfarë nuk shkon?",
  reasonRequired: "Zgjidh një arsye.",
  reasons: {
    inaccurate: "Të dhëna të gabuara",
    unavailable: "Mbyllur ose nuk ofrohet",
    offensive: "Përmbajtje fyese",
    spam: "Reklamë ose mashtrim",
    other: "Diçka tjetër",
  },
  note: "Shënim (me dëshirë)",
  notePlaceholder: "Na trego çfarë ndodhi",
  send: "Dërgo raportimin",
  sent: "Faleminderit. Do ta shqyrtojmë.",
};
