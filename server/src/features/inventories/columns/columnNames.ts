import { foldText } from "@/core/foldText";

/** What inventories call each kind of column, matched against `columnKey`. */
const USUAL_NAMES = {
  botanical:
    /botan|scien|cientif|latin|latein|latijn|wissensch|wetensch|^taxon|^sci(name|nm)|^bot(name)?$|^lat(naam|name|boom)|(name|art|naam|species|essence)(lat|bot?|wts|wet|vet|wi|sci?|la)$|^genusspec|^gattung(und)?art$|^genespvar$|^galang$/,
  genus:
    /^(tree|dom|baum|botanische)?(genus|gattung|genre|genero|genere|geslacht|slakte|rodzaj|suku)(name|desc|bot\w*|lat\w*)?$/,
  /** Some cities put the whole botanical name here, some its second word, and some a common name. */
  species:
    /^(q|tree|dom|botanische)?(spe?cies|esp.?ce|especie|specie|essence|(baum|trad)?art|(boom)?soo?rt|gatunek|laji)(name?|naam|desc|\d)?$|epith|^specdesc$|^(nom|libelle)espece$/,
  name: /^(tree|plant|baum|full)?(name|naam|nom|nombre|nome|planta)$/,
  cultivar: /^(tree|taxon|obst)?(cultivar|vari.?t|variedad|sorte)/,
  common:
    /comm?[ou]n(n|$)|^com(name|nom)$|comum$|vernacul|vulgar|popular|deutsch|dtsch|english|francais|castell|nederlandse|^ned(naam|boom)|(name|art|naam|species|genus|essence)(de|dt|deut|en|fra?|nl|co|sve)$/,
  lat: /^(geo|point|wgs84|tree)?(lat|latitude?|latitudine|geographischebreite|breitengrad|breedtegraad)(wgs84|dd|deg|y)?$/,
  lng: /^(geo|point|wgs84|tree)?(lng|long?|longitude?|longitudine|geographischelae?nge|lae?ngengrad|lengtegraad)(wgs84|dd|deg|x)?$/,
  x: /^(point|pos|[ck]oord[a-z]*|utm|gk|rd|geo)?(x|e|lae?nge|east|easting|rechtswert|rw|ost|ostwert)(pos|[ck]oord[a-z]*|wert|sp|utm|rd|etrs89|wgs84|m)?$/,
  y: /^(point|pos|[ck]oord[a-z]*|utm|gk|rd|geo)?(y|n|breite|north|northing|hochwert|hw|nord|nordwert)(pos|[ck]oord[a-z]*|wert|sp|utm|rd|etrs89|wgs84|m)?$/,
  point:
    /geom|^(shape|wkt|point|position|location|geojson|geolocation|(lat|lon|lng|long){2})$|^geopoint|^[ck]oord/,
  ripeFrom:
    /^(ripe|reife?|reifezeit|ernte|erntezeit|harvest|season|saison|recolte|oogst)(from|start|begin|von|ab|beginn|debut|van)$/,
  ripeTo:
    /^(ripe|reife?|reifezeit|ernte|erntezeit|harvest|season|saison|recolte|oogst)(to|until|end|bis|ende|fin|tot)$/,
  status:
    /status|statut|conditi|^(tr)?cond$|health|zustand|vitalit|^etat|^estado|^stato$|structure$|^(plant|site)type$/,
  /** Holds a yes or a date once the tree is gone. */
  removal:
    /^(is|date)?(removed|felled|dead|stump|gefae?llt|abattu|gekapt)(am|on|at|date)?$|^(removal|fell(ing)?)date$|^fae?ll(datum|jahr)$|^dated?abattage$/,
  owner: /owner|eigentue?m|eigenaar|propriet|legalstatus|^access$/,
  /** Who may see the row, as in Plumward's own export. */
  audience: /^(visibility|privacy|audience|sichtbarkeit|visibilite|visibilidade?)$/,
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
  private readonly keys: string[];

  constructor(
    readonly names: readonly string[],
    readonly named: NamedColumns,
  ) {
    this.keys = names.map(columnKey);
  }

  columnsOf(kind: ColumnKind): number[] {
    const given = this.named[kind];
    const fits = (key: string): boolean =>
      given
        ? key === columnKey(given)
        : key.length <= MAX_NAME_LENGTH && USUAL_NAMES[kind].test(key);
    return this.keys.flatMap((key, column) => (fits(key) ? column : []));
  }

  /** An error that lists the columns, for the operator to choose from. */
  lacks(what: string, advice: string): Error {
    const names = this.names.filter(Boolean).join(", ").replace(/\s+/g, " ");
    return new Error(`The file has no ${what}. ${advice} Its columns are: ${names.slice(0, 600)}`);
  }
}
