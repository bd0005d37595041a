import { foldText } from "@/core/foldText";
import { t } from "@/core/i18n";
import { ListFault } from "../ListFault";

/** What lists call each kind of column, matched against `columnKey`. */
const USUAL_NAMES = {
  botanical:
    /botan|scien|cientif|latin|latein|latijn|wissensch|wetensch|^taxon|^sci(name|nm)|^bot(name)?$|^lat(naam|name|boom)|(name|art|naam|species|essence)(lat|bot?|wts|wet|vet|wi|sci?|la)$|^genusspec|^gattung(und)?art$|^genespvar$|^galang$/,
  genus:
    /^(tree|dom|baum|botanische)?(genus|gattung|genre|genero|genere|geslacht|slakte|rodzaj|suku)(name|desc|bot\w*|lat\w*)?$/,
  /** Some cities put the whole botanical name here, some its second word, and some a common name. */
  species:
    /^(q|tree|dom|botanische)?(spe?cies|esp.?ce|especie|specie|essence|(baum|trad)?art|(boom)?soo?rt|gatunek|laji)(name?|naam|desc|\d)?$|epith|^specdesc$|^(nom|libelle)espece$/,
  name: /^(tree|plant|baum|full)?(name|naam|nom|nombre|nome|tit(le|el|re|ulo))$|^(plant[ae]?s?|pflanzen?(name|art)?)$/,
  /** May name the plant, and less exactly than the others. */
  type: /^(tree|plant|fruit|snack|food)?(types?|kind)$|^(typ|tipo|trees?|baum|arbre|arbol|arvore|fruits?|frut[ao]s?|(frucht|obst)(art|baum)?|fruittree|crop|what|was|fund)$/,
  cultivar: /^(tree|taxon|obst)?(cultivar|vari.?t|variedad|sorte)/,
  common:
    /comm?[ou]n(n|$)|^com(name|nom)$|comum$|vernacul|vulgar|popular|deutsch|dtsch|english|francais|castell|nederlandse|^ned(naam|boom)|(name|art|naam|species|genus|essence)(de|dt|deut|en|fra?|nl|co|sve)$/,
  lat: /^(geo|point|wgs84|tree)?(lat|latitude?|latitudine|geographischebreite|breitengrad|breedtegraad)(wgs84|dd|deg|y)?$/,
  lng: /^(geo|point|wgs84|tree)?(lng|long?|longitude?|longitudine|geographischelae?nge|lae?ngengrad|lengtegraad)(wgs84|dd|deg|x)?$/,
  x: /^(point|pos|[ck]oord[a-z]*|utm|gk|rd|geo)?(x|e|lae?nge|east|easting|rechtswert|rw|ost|ostwert)(pos|[ck]oord[a-z]*|wert|sp|utm|rd|etrs89|wgs84|m)?$/,
  y: /^(point|pos|[ck]oord[a-z]*|utm|gk|rd|geo)?(y|n|breite|north|northing|hochwert|hw|nord|nordwert)(pos|[ck]oord[a-z]*|wert|sp|utm|rd|etrs89|wgs84|m)?$/,
  point:
    /geom|^(shape|wkt|point|position|location|geojson|geolocation|gps|standort|ubicacion|locali[sz]a(tion|cao)|(google)?(maps?|karte)?(link|url)?(?<=.)|(lat|lon|lng|long){2})$|^geopoint|^(gps|geo)?[ck]oord/,
  ripeFrom:
    /^(ripe|reife?|reifezeit|ernte|erntezeit|harvest|season|saison|recolte|oogst|month|monat|cosecha|colheita)(from|start|begin|von|ab|beginn|debut|van|desde|inicio)$|^startmonth$/,
  ripeTo:
    /^(ripe|reife?|reifezeit|ernte|erntezeit|harvest|season|saison|recolte|oogst|month|monat|cosecha|colheita)(to|until|end|stop|bis|ende|fin|tot|hasta|fim)$|^endmonth$/,
  season:
    /^(ripe|harvest|season|fruiting)(s|months?|time|season|period)?$|^(reife?|ernte)(zeit(raum)?|monate?)?$|^(months?|monate?|saison|mois|recolte|mes(es)?|temporada|epoca|cosecha|colheita)$/,
  allYear: /^(noseason|allyear|yearround|ganzjae?hrig)$/,
  status:
    /status|statut|conditi|^(tr)?cond$|health|zustand|vitalit|^etat|^estado|^stato$|structure$|^(plant|site)type$/,
  /** Holds a yes or a date once the tree is gone. */
  removal:
    /^(is|date|year|jahr|datum|annee|fecha|data|ano)?(of|der?|d)?(removed|removal|fell(ed|ing)?|cutdown|dead|stump|gefae?llt|fae?llung|entnahme|entnommen|entfernt|rodung|gerodet|abgang|abattu|abattage|gekapt|tala|talado|abate)s?(am|on|at|date|datum|year|jahr)?$|^(fae?ll|kap)(datum|jahr|jaar)$/,
  owner: /owner|eigentue?m|eigenaar|propriet|legalstatus|^property(type)?$/,
  access: /^(public)?(acc?ess?o?|zugang|zugae?nglich(keit)?|toegang)(type)?$/,
  /** Holds a no where one may not pick. */
  picking:
    /pick(able|ing)|(can|may|to)(pick|harvest)|pflue?cken|^(is)?(harvestable|edible|essbar|comestible|permission|erlaubnis|ernten?erlaubt)$/,
  /** Who may see the row, as in Plumward's own export. */
  audience:
    /^(visibility|audience|sichtbarkeit|visibilite|visibilidade?|(is|on)?public(land|ground|property)?|oe?ffentlich)$/,
  /** Holds a yes where the row is not for others. */
  secrecy:
    /^(is)?(privacy|private?|privee?|privad[oa]|secret[oa]?|geheim|confidential|vertraulich)(land|ground|property|grund(stue?ck)?|besitz)?$/,
  note: /^(desc|cmt|descri(ption|pcion|cao|zione)|beschreibung|omschrijving|not[ea]|notiz|comment(aire)?|comentario|kommentar|(be|an)merkung|hinweis|remar(k|que)|opmerking|observa(tion|cion|cao|coe)|info|detail)(s|e|es|en)?$/,
  id: /^(tree|baum|boom|arbre|arbol|struct|asset|global|object|inventory|inventar|[fgo]|uu|gu)?(id|nr|no|nummer|number)$|^id(base|arbre|arbol)$|^ref$/,
};

export type ColumnKind = keyof typeof USUAL_NAMES;
/** The columns that an operator has named, in place of the usual ones. */
export type NamedColumns = Partial<Record<ColumnKind, string>>;

export const COLUMN_KINDS = Object.keys(USUAL_NAMES) as ColumnKind[];

/** Longer text is a title or a note. */
const MAX_NAME_LENGTH = 50;

export function columnKey(name: string): string {
  return foldText(name).replaceAll(" ", "");
}

/** A table's column names, and which of them may hold each kind of fact. */
export class Header {
  readonly keys: string[];
  /** Without a remark or unit, as in "Breite (°N)". */
  private readonly bareKeys: string[];

  constructor(
    readonly names: readonly string[],
    readonly named: NamedColumns,
  ) {
    this.keys = names.map(columnKey);
    this.bareKeys = names.map((name) => columnKey(name.split(/[([]/)[0]));
  }

  columnsOf(kind: ColumnKind): number[] {
    const given = this.named[kind];
    const isUsual = (key: string): boolean =>
      key.length <= MAX_NAME_LENGTH && USUAL_NAMES[kind].test(key);
    const fits = (key: string, column: number): boolean =>
      given ? key === columnKey(given) : isUsual(key) || isUsual(this.bareKeys[column]);
    return this.keys.flatMap((key, column) => (fits(key, column) ? column : []));
  }

  /** A fault that lists the columns, for the reader to see what was found. */
  lacks(fault: string, commandAdvice?: string): ListFault {
    const names = this.names
      .filter(Boolean)
      .join(", ")
      .replace(/[\s\p{C}]+/gu, " ")
      .slice(0, 600);
    return new ListFault(`${fault} ${t("Its columns are: {names}.", { names })}`, commandAdvice);
  }
}
