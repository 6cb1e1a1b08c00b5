import type { scan as en } from "../en/scan";

export const scan: typeof en = {
  start: {
    title: "Mjafton një foto",
    message: "Ne lexojmë gatimet dhe çmimet. Ti i kontrollon para se të ruhen.",
    tips: {
      framing: "Një faqe për çdo foto, e plotë dhe nga afër",
      lighting: "Dritë e mirë, pa shkëlqim e pa hije",
      angle: "Mbaje telefonin drejt mbi faqe",
    },
  },
  processing: { title: "Menuja po lexohet…", message: "Zakonisht zgjat më pak se një minutë." },
  failure: {
    title: "Skanimi nuk u krye",
    noMenuTitle: "Nuk ka menu në këtë foto",
    changePhoto: "Provo një foto tjetër",
    openMenuEditor: "Shtoji gatimet vetë",
    reasons: {
      no_menu_found: "Nuk gjetëm asnjë gatim. Afrohu më shumë, që emrat dhe çmimet të duken qartë.",
      scanner_not_configured: "Skanimi i menusë nuk është aktivizuar ende.",
      scanner_busy: "Skaneri është i zënë. Provo sërish pas pak.",
      scanner_failed: "Nuk e lexuam dot këtë foto. Provo sërish ose përdor një tjetër.",
    },
  },
  review: {
    title: "Kontrollo skanimin",
    rescan: "Riskano",
    found_one: "Gjetëm {{count}} gatim",
    found_other: "Gjetëm {{count}} gatime",
    instructions: "Prek emrin ose çmimin për ta ndrequr. Klientët nuk shohin asgjë derisa të publikosh.",
    untitledSection: "Gatime",
    selectAll: "Zgjidh të gjitha",
    selectNone: "Hiq të gjitha",
    keep: "Mbaj {{name}}",
    name: "Emri: {{name}}",
    price: "Çmimi: {{name}}",
    currency: "L",
    priceMissing: "Shto çmimin që ta mbash këtë gatim",
    nameMissing: "Shto emrin që ta mbash këtë gatim",
    duplicate: "E ke tashmë në menu",
    nothingSelected: "Zgjidh gatimet që do të mbash",
    save_one: "Ruaj {{count}} si draft",
    save_other: "Ruaj {{count}} si drafte",
    saved_one: "U ruajt {{count}} draft. Përktheje, pastaj publikoje.",
    saved_other: "U ruajtën {{count}} drafte. Përktheji, pastaj publikoji.",
  },
};
