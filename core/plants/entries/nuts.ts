import type { PlantEntries } from "../plantEntry";

export const NUTS: PlantEntries = {
nut: [
{
latin: "Juglans *", en: "Walnut, Walnut tree", de: "Walnuss, Nussbaum, Walnussbaum", fr: "Noyer, Noix", es: "Nogal, Nuez", pt: "Nogueira, Noz", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Juglans regia", en: "Walnut, English walnut, Common walnut, Persian walnut", de: "Walnuss, Echte Walnuss, Baumnuss", fr: "Noyer, Noix, Noyer commun", es: "Nogal, Nuez, Nogal común", pt: "Nogueira, Noz, Nogueira-comum", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Juglans nigra", en: "Black walnut", de: "Schwarznuss", fr: "Noyer noir", es: "Nogal negro", pt: "Nogueira-preta", parts: ["nuts"], months: [9, 11], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Juglans cinerea", en: "Butternut, White walnut", de: "Butternuss", fr: "Noyer cendré", es: "Nogal blanco", pt: "Nogueira-branca", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Corylus *", en: "Hazel, Hazelnut, Filbert", de: "Hasel, Haselnuss", fr: "Noisetier, Noisette", es: "Avellano, Avellana", pt: "Aveleira, Avelã", parts: ["nuts"], months: [8, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Corylus avellana", en: "Hazel, Hazelnut, Common hazel, Cobnut", de: "Hasel, Haselnuss, Gemeine Hasel, Haselstrauch", fr: "Noisetier, Noisette, Coudrier", es: "Avellano, Avellana", pt: "Aveleira, Avelã", parts: ["nuts"], months: [8, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Corylus colurna", en: "Turkish hazel", de: "Baumhasel, Türkische Hasel", fr: "Noisetier de Byzance", es: "Avellano turco", pt: "Aveleira-turca", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Castanea sativa, Castanea vesca", en: "Sweet chestnut, Chestnut, Spanish chestnut", de: "Esskastanie, Edelkastanie, Marone, Maroni, Kastanie", fr: "Châtaignier, Châtaigne, Marron", es: "Castaño, Castaña", pt: "Castanheiro, Castanha", parts: ["nuts"], months: [9, 11], cautions: ["chestnut", "nutAllergy"], lookAlikes: ["aesculus-hippocastanum"], inInventories: "crop"},
{
latin: "Castanea *", en: "Chestnut", de: "Kastanie", fr: "Châtaignier, Châtaigne", es: "Castaño, Castaña", pt: "Castanheiro, Castanha", parts: ["nuts"], months: [9, 11], cautions: ["chestnut", "nutAllergy"], lookAlikes: ["aesculus-hippocastanum", "aesculus"], inInventories: "crop"},
{
latin: "Prunus dulcis, Prunus amygdalus, Amygdalus communis", en: "Almond", de: "Mandel, Mandelbaum", fr: "Amandier, Amande", es: "Almendro, Almendra", pt: "Amendoeira, Amêndoa", parts: ["nuts"], months: [8, 10], cautions: ["bitterAlmond", "nutAllergy"], lookAlikes: ["prunus-amara"], inInventories: "crop"},
{
latin: "Carya illinoinensis, Carya illinoensis, Carya pecan", en: "Pecan", de: "Pekannuss", fr: "Pacanier, Noix de pécan", es: "Pecana, Nogal pecanero", pt: "Nogueira-pecã, Noz-pecã", parts: ["nuts"], months: [10, 11], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Carya *", en: "Hickory", de: "Hickory, Hickorynuss", fr: "Caryer", es: "Nogal americano", pt: "Nogueira-americana", parts: ["nuts"], months: [9, 11], cautions: ["nutAllergy", "mould"], lookAlikes: ["aesculus"], inInventories: "crop"},
{
latin: "Carya ovata", en: "Shagbark hickory", de: "Schuppenrindenhickory", fr: "Caryer ovale", es: "Nogal de corteza escamosa", pt: "Cária-branca", parts: ["nuts"], months: [9, 11], cautions: ["nutAllergy", "mould"], lookAlikes: ["aesculus"], inInventories: "crop"},
{
latin: "Carya cordiformis", en: "Bitternut hickory", de: "Bitternuss", fr: "Caryer cordiforme", es: "Nogal amargo", pt: "Cária-amarga", parts: ["nuts"], months: [9, 11], cautions: ["tannins", "nutAllergy"], lookAlikes: ["aesculus"], inInventories: "ornamental"},
{
latin: "Carya aquatica", en: "Water hickory, Bitter pecan", de: "Wasserhickory", fr: "Caryer aquatique", es: "Pecana amarga", pt: "Pecã-amarga", parts: ["nuts"], months: [9, 11], cautions: ["tannins", "nutAllergy"], lookAlikes: ["aesculus"], inInventories: "ornamental"},
{
latin: "Pinus pinea", en: "Stone pine, Pine nut", de: "Pinie, Pinienkern", fr: "Pin parasol, Pignon", es: "Pino piñonero, Piñón", pt: "Pinheiro-manso, Pinhão", parts: ["nuts"], months: [10, 3], cautions: ["nutAllergy"], inInventories: "crop"},
{
latin: "Pinus edulis", en: "Pinyon pine, Pine nut", de: "Pinyonkiefer", fr: "Pin à pignons du Colorado", es: "Piñón de Colorado", pt: "Pinheiro-do-colorado", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy"], inInventories: "crop"},
{
latin: "Pinus monophylla", en: "Single-leaf pinyon, Pine nut", de: "Einblättrige Kiefer", fr: "Pin à une feuille", es: "Piñón de una hoja", pt: "Pinheiro-de-uma-folha", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy"], inInventories: "crop"},
{
latin: "Pistacia vera", en: "Pistachio", de: "Pistazie", fr: "Pistachier, Pistache", es: "Pistachero, Pistacho", pt: "Pistácio, Pistache", parts: ["nuts"], months: [9, 10], cautions: ["nutAllergy", "mould"], inInventories: "crop"},
{
latin: "Macadamia, Macadamia integrifolia, Macadamia tetraphylla", en: "Macadamia", de: "Macadamia", fr: "Macadamia, Noyer du Queensland", es: "Macadamia", pt: "Macadâmia", parts: ["nuts"], months: [9, 2], cautions: ["bitterNuts", "nutAllergy"], inInventories: "crop"},
{
latin: "Araucaria bidwillii", en: "Bunya pine, Bunya nut", de: "Queenslandaraukarie", fr: "Pin bunya", es: "Araucaria australiana", pt: "Araucária-da-austrália", parts: ["nuts"], months: [7, 9], cautions: ["heavyCones"], inInventories: "crop"},
{
latin: "Araucaria araucana", en: "Monkey puzzle", de: "Chilenische Araukarie, Andentanne", fr: "Désespoir des singes", es: "Pehuén, Araucaria", pt: "Araucária-do-chile", parts: ["nuts"], months: [9, 10], cautions: ["heavyCones"]},
{
latin: "Araucaria angustifolia", en: "Paraná pine", de: "Brasilianische Araukarie", fr: "Pin du Paraná", es: "Pino Paraná", pt: "Pinheiro-do-paraná, Pinhão", parts: ["nuts"], months: [10, 1], cautions: ["heavyCones"]},
{
latin: "Quercus *", en: "Oak, Acorn", de: "Eiche, Eichel", fr: "Chêne, Gland", es: "Roble, Encina, Bellota", pt: "Carvalho, Azinheira, Bolota", parts: ["nuts"], months: [9, 11], cautions: ["tannins", "mould"]},
{
latin: "Fagus *", en: "Beech, Beechnut", de: "Buche, Buchecker, Rotbuche", fr: "Hêtre, Faîne", es: "Haya, Hayuco", pt: "Faia", parts: ["nuts", "youngLeaves"], months: [9, 10], cautions: ["roastNuts", "smallAmounts"]},
{
latin: "Ginkgo biloba, Ginkgo", en: "Ginkgo, Maidenhair tree", de: "Ginkgo", fr: "Ginkgo, Arbre aux quarante écus", es: "Ginkgo", pt: "Ginkgo, Nogueira-do-japão", parts: ["seeds"], months: [10, 11], cautions: ["ginkgo", "skinRash"]},
{
latin: "Anacardium occidentale", en: "Cashew", de: "Cashew, Kaschubaum", fr: "Anacardier, Cajou", es: "Anacardo, Marañón", pt: "Cajueiro, Caju", parts: ["fruit"], cautions: ["cashew", "nutAllergy"]},
{
latin: "Terminalia catappa", en: "Tropical almond, Sea almond", de: "Katappenbaum, Seemandel", fr: "Badamier", es: "Almendro malabar", pt: "Amendoeira-da-praia", parts: ["nuts"], cautions: ["nutAllergy"], lookAlikes: ["cerbera"]},
]};
