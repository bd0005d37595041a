// What rules out a row of a plant that the catalogue lists as a crop. All match folded text.

/** Cultivars of edible species that are double-flowered, male or otherwise bred to bear nothing. */
export const FRUITLESS_CULTIVARS: Partial<Record<string, RegExp>> = {
  malus: /\b(spring ?snow|marilee|jarmin|prairie rose)\b/,
  morus: /\b(chaparral|stribling\w*|kingan|mapleleaf|fan san|urbana)\b/,
  olea: /\b(swan hill|wilsoni+|majestic beauty|monher|little ollie|montra|bonita|tolleys upright)\b/,
  punica: /\b(nana|legrell\w+|california sunset|toyosho)\b/,
  pyrus:
    /\b(bradford|chanticleer|cleveland|aristocrat|capital|red ?spire|glens form|autumn blaze|trinity|whitehouse|stone ?hill|jack|jaczam|edgewood|edgedell|pendula)\b/,
};

export const FRUITLESS_WORDS =
  /\b(fruitless|non ?fruiting|sterile?|fruchtlos\w*|\w*plen[ao]|multiplex|rhexii)\b/;

/** Common names of poisonous plants that are often filed under their edible namesakes. */
export const LOOK_ALIKE_NAMES =
  /horse ?chestnut|chestnut horse|buckeye|ross ?kastanie|marronnier|paardenkastanje|castano de indias|ippocastano|cherry ?laurel|laurel cherry|kirschlorbeer|lorbeer ?kirsche|laurier (cerise|palme|rose)|laurierkers|lauroceraso|oleander/;

/** What rules out a Prunus or Pyrus with no species, in its common name or cultivar. */
export const SHOWY_OR_BITTER_WORDS = new RegExp(
  [
    "flower|blossom|ornament|ornement|zier|\\bsier|pryd|fleur|\\bflor\\b|fiore|bluten|bluhend",
    "weeping|pendula|hange|saulen|nelken|schnee|snow|winter|autumn|purple|pourpre|birch ?bark",
    "jap[ao]n|giappon|orient|chin[ae]|tibet|taiwan|manchur|amur|fuji|higan|yoshino|[sz]akura",
    "kw?anzan|accolade|akebono|amanogawa|okame|shiro|shirotae|spire|umineko|pandora|sargent",
    "tai ?haku|ukon|kursar|pink|royal burgundy|rancho|callery|evergreen|willow|stadtbirne",
    "choke|bird|black cherry|cherry black|\\bpin\\b|bitter|trauben|steinweichsel|grappes|tardif",
    "virgini|vogelkers|sc?hubert|canada red|lucie|carolina|catalina|holly",
    "laur|lorbeer|otto luyken|schipka|zabel|rotundifolia|caucasica|herbergii|portug",
  ].join("|"),
);
