import type { PlantEntries } from "../plantEntry";

export const MUSHROOMS: PlantEntries = {
mushroom: [
{
latin: "Cantharellus cibarius", en: "Chanterelle, Golden chanterelle", de: "Pfifferling, Eierschwammerl", fr: "Girolle, Chanterelle", es: "Rebozuelo", pt: "Cantarelo", parts: ["mushroom"], months: [6, 10], cautions: ["cookFirst"], lookAlikes: ["omphalotus", "cortinarius"]},
{
latin: "Cantharellus", en: "Chanterelle", de: "Pfifferling", fr: "Chanterelle, Girolle", es: "Rebozuelo", pt: "Cantarelo", parts: ["mushroom"], months: [6, 10], cautions: ["cookFirst"], lookAlikes: ["omphalotus", "cortinarius"]},
{
latin: "Boletus edulis", en: "Cep, Porcini, Penny bun, King bolete", de: "Steinpilz, Herrenpilz", fr: "Cèpe", es: "Boleto, Hongo blanco", pt: "Boleto, Tortulho", parts: ["mushroom"], months: [7, 11], cautions: ["cookFirst"], lookAlikes: ["rubroboletus-satanas"]},
{
latin: "Morchella, Morchella esculenta", en: "Morel", de: "Morchel", fr: "Morille", es: "Colmenilla", pt: "Pantorra", parts: ["mushroom"], months: [3, 5], cautions: ["morels"], lookAlikes: ["gyromitra"]},
{
latin: "Pleurotus, Pleurotus ostreatus, Pleurotus pulmonarius", en: "Oyster mushroom", de: "Austernseitling, Austernpilz", fr: "Pleurote", es: "Seta de ostra, Gírgola", pt: "Cogumelo-ostra, Repolga", parts: ["mushroom"], months: [10, 3], cautions: ["cookFirst"], lookAlikes: ["omphalotus", "pleurocybella-porrigens"]},
{
latin: "Laetiporus sulphureus", en: "Chicken of the woods", de: "Schwefelporling", fr: "Polypore soufré", es: "Pollo del bosque", pt: "Galinha-do-bosque", parts: ["mushroom"], months: [5, 10], cautions: ["cookFirst", "hostTree", "upsetsSome"], lookAlikes: ["omphalotus"]},
{
latin: "Coprinus comatus", en: "Shaggy ink cap, Shaggy mane", de: "Schopftintling", fr: "Coprin chevelu", es: "Barbuda", pt: "Coprino-cabeludo", parts: ["mushroom"], months: [8, 11], cautions: ["cookFirst", "whiteInside"], lookAlikes: ["coprinopsis-atramentaria", "chlorophyllum-molybdites", "amanita-virosa"]},
{
latin: "Calvatia gigantea", en: "Giant puffball", de: "Riesenbovist", fr: "Vesse-de-loup géante", es: "Bejín gigante", pt: "Bufa-de-lobo-gigante", parts: ["mushroom"], months: [7, 10], cautions: ["cookFirst", "puffball"], lookAlikes: ["amanita-phalloides", "amanita-virosa", "scleroderma"]},
{
latin: "Macrolepiota procera", en: "Parasol mushroom", de: "Parasol, Riesenschirmling", fr: "Coulemelle", es: "Galamperna, Parasol", pt: "Frade, Gasalho", parts: ["mushroom"], months: [7, 11], cautions: ["cookFirst"], lookAlikes: ["lepiota", "chlorophyllum-molybdites", "amanita-pantherina", "amanita-phalloides"]},
{
latin: "Agaricus campestris", en: "Field mushroom, Meadow mushroom", de: "Wiesenchampignon", fr: "Rosé des prés", es: "Champiñón silvestre", pt: "Cogumelo-do-campo", parts: ["mushroom"], months: [7, 10], cautions: ["cookFirst", "whiteGills"], lookAlikes: ["amanita-phalloides", "amanita-virosa", "agaricus-xanthodermus"]},
{
latin: "Lactarius deliciosus", en: "Saffron milk cap, Pine mushroom", de: "Edelreizker", fr: "Lactaire délicieux", es: "Níscalo, Rovellón", pt: "Sancha", parts: ["mushroom"], months: [8, 11], cautions: ["cookFirst"], lookAlikes: ["lactarius-torminosus", "paxillus-involutus"]},
{
latin: "Grifola frondosa", en: "Hen of the woods, Maitake", de: "Klapperschwamm", fr: "Polypore en touffe", es: "Maitake", pt: "Maitake", parts: ["mushroom"], months: [8, 11], cautions: ["cookFirst", "upsetsSome"]},
{
latin: "Cerioporus squamosus, Polyporus squamosus", en: "Dryad’s saddle, Pheasant back", de: "Schuppiger Porling", fr: "Polypore écailleux", es: "Políporo escamoso", pt: "Políporo-escamoso", parts: ["mushroom"], months: [4, 6], cautions: ["cookFirst"]},
{
latin: "Auricularia auricula-judae", en: "Jelly ear, Wood ear", de: "Judasohr", fr: "Oreille de Judas", es: "Oreja de Judas", pt: "Orelha-de-judas", parts: ["mushroom"], months: [1, 12], cautions: ["cookFirst", "bloodThinners"]},
]};
