import type { PlantEntries } from "../plantEntry";

export const POISONOUS_PLANTS: PlantEntries = {
  other: [
    {
      latin: "Taxus *",
      en: "Yew, Yew tree, Yew berry",
      de: "Eibe",
      fr: "If",
      es: "Tejo",
      pt: "Teixo",
      cautions: ["deadly", "yew"],
    },
    {
      latin: "Taxus baccata",
      en: "Yew, English yew, Common yew, European yew",
      de: "Eibe, Europäische Eibe, Gemeine Eibe",
      fr: "If, If commun",
      es: "Tejo, Tejo común",
      pt: "Teixo",
      cautions: ["deadly", "yew"],
    },
    {
      latin: "Prunus laurocerasus, Laurocerasus, Laurocerasus officinalis",
      en: "Cherry laurel, Laurel, English laurel",
      de: "Kirschlorbeer, Lorbeer-Kirsche",
      fr: "Laurier-cerise, Laurier-palme, Laurier",
      es: "Laurel cerezo, Lauroceraso",
      pt: "Louro-cerejo, Loureiro-cerejeira",
      cautions: ["cyanide"],
    },
  ],
};
