import type { PlantEntries } from "../plantEntry";

export const ORCHARD_FRUIT: PlantEntries = {
apple: [
{
latin: "Malus domestica, Malus pumila, Malus communis, Pyrus malus", en: "Apple, Apple tree", de: "Apfel, Apfelbaum, Kulturapfel", fr: "Pommier, Pomme", es: "Manzano, Manzana", pt: "Macieira, Maçã", parts: ["fruit"], months: [8, 10], cautions: ["pips"], inInventories: "crop"},
{
latin: "Malus *", en: "Apple or crab apple, Apple, Crab apple, Crabapple", de: "Apfel oder Zierapfel, Apfel, Zierapfel", fr: "Pommier ou pommetier, Pommier, Pomme, Pommetier", es: "Manzano común o silvestre, Manzano, Manzana", pt: "Macieira comum ou brava, Macieira, Maçã", parts: ["fruit"], months: [8, 10], cautions: ["pips"], inInventories: "crop"},
{
latin: "Malus sylvestris", en: "Crab apple, Crabapple, Wild apple", de: "Holzapfel, Wildapfel", fr: "Pommier sauvage", es: "Manzano silvestre, Maíllo", pt: "Macieira-brava", parts: ["fruit"], months: [9, 11], cautions: ["pips"], inInventories: "crop"},
{
latin: "Malus baccata", en: "Siberian crab apple", de: "Kirschapfel, Beerenapfel", fr: "Pommier de Sibérie", es: "Manzano de Siberia", pt: "Macieira-da-sibéria", parts: ["fruit"], months: [9, 11], cautions: ["pips"], inInventories: "crop"},
{
latin: "Malus floribunda", en: "Japanese crab apple", de: "Vielblütiger Apfel", fr: "Pommier floribond", es: "Manzano japonés", pt: "Macieira-do-japão", parts: ["fruit"], months: [9, 11], cautions: ["pips"], inInventories: "crop"},
],
pear: [
{
latin: "Pyrus *", en: "Pear, Pear tree", de: "Birne, Birnbaum", fr: "Poirier, Poire", es: "Peral, Pera", pt: "Pereira, Pera", parts: ["fruit"], months: [8, 10], cautions: ["pips"], inInventories: "crop"},
{
latin: "Pyrus communis, Pyrus domestica, Pyrus sativa", en: "Pear, European pear, Common pear", de: "Birne, Kulturbirne", fr: "Poirier, Poire, Poirier commun", es: "Peral, Pera, Peral común", pt: "Pereira, Pera", parts: ["fruit"], months: [8, 10], cautions: ["pips"], inInventories: "crop"},
{
latin: "Pyrus pyraster", en: "Wild pear", de: "Wildbirne, Holzbirne", fr: "Poirier sauvage", es: "Peral silvestre", pt: "Pereira-brava", parts: ["fruit"], months: [9, 10], cautions: ["letSoften", "pips"], inInventories: "crop"},
{
latin: "Pyrus pyrifolia", en: "Asian pear, Nashi", de: "Nashibirne", fr: "Nashi, Poirier japonais", es: "Pera asiática", pt: "Pera-asiática", parts: ["fruit"], months: [8, 10], cautions: ["pips"], inInventories: "crop"},
{
latin: "Pyrus bretschneideri", en: "Chinese white pear, Ya pear", de: "Chinesische Birne", fr: "Poirier blanc de Chine", es: "Pera china", pt: "Pera-chinesa", parts: ["fruit"], months: [8, 10], cautions: ["pips"], inInventories: "crop"},
{
latin: "Pyrus calleryana", en: "Callery pear, Bradford pear", de: "Chinesische Wildbirne, Stadtbirne", fr: "Poirier de Chine", es: "Peral de flor", pt: "Pereira-de-jardim", parts: ["fruit"], months: [11, 12], cautions: ["letSoften", "pips"], inInventories: "ornamental"},
],
cherry: [
{
latin: "Prunus avium, Cerasus avium", en: "Sweet cherry, Cherry, Wild cherry, Gean", de: "Süßkirsche, Kirsche, Vogelkirsche, Kirschbaum", fr: "Cerisier, Cerise, Merisier", es: "Cerezo, Cereza", pt: "Cerejeira, Cereja", parts: ["fruit"], months: [6, 7], cautions: ["stones"], lookAlikes: ["prunus-laurocerasus", "atropa-belladonna"], inInventories: "crop"},
{
latin: "Prunus cerasus, Cerasus vulgaris", en: "Sour cherry, Cherry, Morello, Tart cherry", de: "Sauerkirsche, Kirsche, Weichsel, Schattenmorelle", fr: "Griottier, Griotte, Cerisier, Cerise", es: "Guindo, Guinda", pt: "Ginjeira, Ginja", parts: ["fruit"], months: [6, 8], cautions: ["stones"], lookAlikes: ["prunus-laurocerasus", "atropa-belladonna"], inInventories: "crop"},
{
latin: "Prunus gondouinii", en: "Duke cherry", de: "Bastardkirsche", fr: "Cerisier de Gondouin", es: "Cerezo Duke", pt: "Cerejeira-duque", parts: ["fruit"], months: [6, 8], cautions: ["stones"], lookAlikes: ["prunus-laurocerasus"], inInventories: "crop"},
{
latin: "Prunus tomentosa", en: "Nanking cherry", de: "Koreakirsche, Filzkirsche", fr: "Ragouminier", es: "Cerezo de Nankín", pt: "Cerejeira-de-nanquim", parts: ["fruit"], months: [6, 7], cautions: ["stones"], lookAlikes: ["lonicera"], inInventories: "crop"},
{
latin: "Prunus serotina, Padus serotina", en: "Black cherry, Rum cherry", de: "Späte Traubenkirsche", fr: "Cerisier tardif", es: "Capulín, Cerezo negro", pt: "Cerejeira-negra", parts: ["fruit"], months: [8, 9], cautions: ["stones", "onlyRipe"], lookAlikes: ["rhamnus", "prunus-laurocerasus", "prunus-caroliniana"], inInventories: "ornamental"},
{
latin: "Prunus virginiana", en: "Chokecherry, Choke cherry", de: "Virginische Traubenkirsche", fr: "Cerisier de Virginie", es: "Cerezo de Virginia", pt: "Cerejeira-da-virgínia", parts: ["fruit"], months: [7, 9], cautions: ["stones", "onlyRipe"], lookAlikes: ["rhamnus", "prunus-laurocerasus", "phytolacca"], inInventories: "ornamental"},
{
latin: "Prunus padus, Padus avium", en: "Bird cherry", de: "Traubenkirsche", fr: "Merisier à grappes", es: "Cerezo de racimos", pt: "Azereiro-dos-danados", parts: ["fruit"], months: [7, 8], cautions: ["stones", "cookFirst"], lookAlikes: ["rhamnus", "frangula", "prunus-laurocerasus"], inInventories: "ornamental"},
{
latin: "Prunus serrulata", en: "Japanese cherry, Flowering cherry, Sakura", de: "Japanische Blütenkirsche, Zierkirsche", fr: "Cerisier du Japon", es: "Cerezo japonés", pt: "Cerejeira-do-japão", parts: ["petals"], months: [4, 5], cautions: ["stones"], inInventories: "ornamental"},
],
plum: [
{
latin: "Prunus domestica", en: "Plum, Plum tree, European plum", de: "Pflaume, Zwetschge, Zwetschke, Zwetsche, Pflaumenbaum", fr: "Prunier, Prune, Quetsche", es: "Ciruelo, Ciruela", pt: "Ameixeira, Ameixa", parts: ["fruit"], months: [7, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus cerasifera, Prunus divaricata, Prunus myrobalana, Prunus pissardii", en: "Cherry plum, Myrobalan", de: "Kirschpflaume, Myrobalane, Blutpflaume", fr: "Myrobolan, Prunier-cerise", es: "Ciruelo mirobolano, Ciruelo rojo", pt: "Abrunheiro-de-jardim", parts: ["fruit"], months: [7, 8], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus insititia, Prunus domestica insititia", en: "Damson, Bullace", de: "Kriechenpflaume, Kriecherl, Haferpflaume", fr: "Prunier de Damas, Prunéolier", es: "Ciruelo damasceno", pt: "Abrunheiro-manso", parts: ["fruit"], months: [8, 10], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus syriaca, Prunus domestica syriaca", en: "Mirabelle", de: "Mirabelle", fr: "Mirabellier, Mirabelle", es: "Ciruela mirabel", pt: "Ameixa-mirabela", parts: ["fruit"], months: [8, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus italica, Prunus domestica italica", en: "Greengage", de: "Reneklode, Ringlotte", fr: "Reine-claude", es: "Ciruela claudia", pt: "Rainha-cláudia", parts: ["fruit"], months: [8, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus salicina", en: "Japanese plum", de: "Japanische Pflaume, Susine", fr: "Prunier japonais", es: "Ciruelo japonés", pt: "Ameixeira-japonesa", parts: ["fruit"], months: [6, 8], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus americana", en: "American plum, Wild plum", de: "Amerikanische Pflaume", fr: "Prunier d’Amérique", es: "Ciruelo americano", pt: "Ameixeira-americana", parts: ["fruit"], months: [7, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus nigra", en: "Canada plum, Wild plum", de: "Kanadapflaume", fr: "Prunier noir", es: "Ciruelo de Canadá", pt: "Ameixeira-do-canadá", parts: ["fruit"], months: [7, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus angustifolia", en: "Chickasaw plum, Wild plum, Sand plum", de: "Chickasawpflaume", fr: "Prunier chicasaw", es: "Ciruelo chickasaw", pt: "Ameixeira-chickasaw", parts: ["fruit"], months: [6, 8], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus mexicana", en: "Mexican plum, Wild plum", de: "Mexikanische Pflaume", fr: "Prunier du Mexique", es: "Ciruelo de México", pt: "Ameixeira-mexicana", parts: ["fruit"], months: [7, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus maritima", en: "Beach plum", de: "Strandpflaume", fr: "Prunier maritime", es: "Ciruelo de playa", pt: "Ameixeira-da-praia", parts: ["fruit"], months: [8, 9], cautions: ["stones"], inInventories: "crop"},
],
fig: [
{
latin: "Ficus carica", en: "Fig, Fig tree, Common fig", de: "Feige, Feigenbaum, Echte Feige", fr: "Figuier, Figue", es: "Higuera, Higo, Breva", pt: "Figueira, Figo", parts: ["fruit"], months: [8, 10], cautions: ["sapBurns"], inInventories: "crop"},
{
latin: "Ficus", en: "Fig relatives", de: "Feigengewächse", fr: "Ficus", es: "Ficus", pt: "Fícus", parts: ["fruit"], cautions: ["mixedGenus", "sapIrritates"]},
],
mulberry: [
{
latin: "Morus *", en: "Mulberry", de: "Maulbeere, Maulbeerbaum", fr: "Mûrier, Mûre", es: "Morera, Mora", pt: "Amoreira, Amora", parts: ["fruit"], months: [6, 8], cautions: ["onlyRipe"], inInventories: "crop"},
{
latin: "Morus nigra", en: "Black mulberry", de: "Schwarze Maulbeere", fr: "Mûrier noir", es: "Moral, Morera negra", pt: "Amoreira-preta", parts: ["fruit"], months: [7, 9], cautions: ["onlyRipe"], inInventories: "crop"},
{
latin: "Morus alba", en: "White mulberry", de: "Weiße Maulbeere", fr: "Mûrier blanc", es: "Morera blanca", pt: "Amoreira-branca", parts: ["fruit"], months: [6, 7], cautions: ["onlyRipe"], inInventories: "crop"},
{
latin: "Morus rubra", en: "Red mulberry", de: "Rote Maulbeere", fr: "Mûrier rouge", es: "Morera roja", pt: "Amoreira-vermelha", parts: ["fruit"], months: [6, 7], cautions: ["onlyRipe"], inInventories: "crop"},
],
other: [
{
latin: "Prunus persica, Amygdalus persica, Persica vulgaris", en: "Peach, Nectarine", de: "Pfirsich, Nektarine, Weingartenpfirsich", fr: "Pêcher, Pêche", es: "Melocotonero, Melocotón, Durazno", pt: "Pessegueiro, Pêssego", parts: ["fruit"], months: [7, 9], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus armeniaca, Armeniaca vulgaris", en: "Apricot", de: "Aprikose, Marille", fr: "Abricotier, Abricot", es: "Albaricoquero, Albaricoque, Damasco, Chabacano", pt: "Damasqueiro, Damasco, Alperce", parts: ["fruit"], months: [6, 8], cautions: ["stones"], inInventories: "crop"},
{
latin: "Prunus spinosa", en: "Sloe, Blackthorn", de: "Schlehe, Schlehdorn, Schwarzdorn", fr: "Prunellier, Prunelle, Épine noire", es: "Endrino, Endrina", pt: "Abrunheiro-bravo, Abrunho", parts: ["fruit"], months: [10, 12], cautions: ["stones"], lookAlikes: ["rhamnus", "ligustrum", "atropa-belladonna"], inInventories: "crop"},
{
latin: "Prunus", en: "Cherry or plum, Stone fruit", de: "Kirsche oder Pflaume, Steinobst", fr: "Cerisier ou prunier, Fruit à noyau", es: "Cerezo o ciruelo, Fruta de hueso", pt: "Cerejeira ou ameixeira, Fruta de caroço", parts: ["fruit"], months: [6, 9], cautions: ["mixedGenus", "stones"], lookAlikes: ["prunus-laurocerasus", "prunus-caroliniana", "rhamnus"]},
{
latin: "Cydonia oblonga, Cydonia, Cydonia vulgaris", en: "Quince", de: "Quitte, Apfelquitte, Birnenquitte", fr: "Cognassier, Coing", es: "Membrillero, Membrillo", pt: "Marmeleiro, Marmelo", parts: ["fruit"], months: [9, 11], cautions: ["pips"], inInventories: "crop"},
{
latin: "Mespilus germanica, Mespilus, Crataegus germanica", en: "Medlar", de: "Mispel, Asperl, Echte Mispel", fr: "Néflier, Nèfle", es: "Níspero europeo, Níspero", pt: "Nespereira-europeia", parts: ["fruit"], months: [11, 12], cautions: ["letSoften", "notSeeds"], inInventories: "crop"},
{
latin: "Eriobotrya japonica, Rhaphiolepis bibas, Eriobotrya", en: "Loquat", de: "Japanische Wollmispel, Loquat", fr: "Néflier du Japon, Bibace, Nèfle", es: "Níspero, Níspero japonés", pt: "Nespereira, Nêspera, Magnório", parts: ["fruit"], months: [4, 6], cautions: ["cyanideSeeds"], inInventories: "crop"},
{
latin: "Olea europaea, Olea europea, Olea", en: "Olive, Olive tree", de: "Olive, Olivenbaum, Ölbaum", fr: "Olivier, Olive", es: "Olivo, Aceituna, Oliva, Acebuche", pt: "Oliveira, Azeitona, Zambujeiro", parts: ["fruit"], months: [10, 12], cautions: ["cure"], lookAlikes: ["ligustrum", "nerium"], inInventories: "crop"},
{
latin: "Punica granatum", en: "Pomegranate", de: "Granatapfel", fr: "Grenadier, Grenade", es: "Granado, Granada", pt: "Romãzeira, Romã", parts: ["fruit"], months: [9, 11], cautions: ["notBark"], inInventories: "crop"},
{
latin: "Diospyros kaki", en: "Persimmon, Kaki, Sharon fruit", de: "Kaki, Kakipflaume", fr: "Plaqueminier, Kaki", es: "Caqui, Palosanto", pt: "Diospireiro, Dióspiro, Caqui", parts: ["fruit"], months: [10, 12], cautions: ["persimmon"], inInventories: "crop"},
{
latin: "Diospyros virginiana", en: "American persimmon", de: "Amerikanische Persimone", fr: "Plaqueminier de Virginie", es: "Caqui de Virginia", pt: "Diospireiro-da-virgínia", parts: ["fruit"], months: [9, 11], cautions: ["letSoften", "persimmon"], inInventories: "crop"},
{
latin: "Diospyros lotus", en: "Date plum", de: "Lotuspflaume, Dattelpflaume", fr: "Plaqueminier du Levant", es: "Lodoñero", pt: "Diospireiro-bravo", parts: ["fruit"], months: [10, 12], cautions: ["letSoften", "persimmon"], inInventories: "crop"},
{
latin: "Diospyros, Diospyros texana", en: "Persimmon", de: "Persimone, Kaki", fr: "Plaqueminier, Kaki", es: "Caqui", pt: "Diospireiro, Caqui", parts: ["fruit"], months: [9, 12], cautions: ["mixedGenus", "persimmon"]},
{
latin: "Asimina triloba", en: "Pawpaw", de: "Papau, Indianerbanane", fr: "Asiminier", es: "Asimina, Chirimoyo de Florida", pt: "Asimina", parts: ["fruit"], months: [9, 10], cautions: ["notSkinOrSeeds", "annonacin", "upsetsSome"], inInventories: "crop"},
{
latin: "Ceratonia siliqua", en: "Carob", de: "Johannisbrot, Johannisbrotbaum", fr: "Caroubier, Caroube", es: "Algarrobo, Algarroba", pt: "Alfarrobeira, Alfarroba", parts: ["pods"], months: [8, 10], cautions: ["hardSeeds"], lookAlikes: ["gymnocladus"], inInventories: "crop"},
{
latin: "Ziziphus jujuba, Ziziphus zizyphus, Zizyphus jujuba", en: "Jujube, Chinese date", de: "Jujube, Chinesische Dattel", fr: "Jujubier", es: "Azufaifo, Jínjol", pt: "Açofeifeira, Jujuba", parts: ["fruit"], months: [9, 10], inInventories: "crop"},
{
latin: "Chaenomeles *", en: "Flowering quince, Japanese quince", de: "Zierquitte, Scheinquitte", fr: "Cognassier du Japon", es: "Membrillero japonés", pt: "Marmeleiro-do-japão", parts: ["fruit"], months: [9, 11], cautions: ["pips"]},
{
latin: "Sorbus domestica, Cormus domestica", en: "Service tree, Sorb", de: "Speierling", fr: "Cormier, Corme", es: "Serbal común, Serba", pt: "Sorveira, Sorva", parts: ["fruit"], months: [9, 10], cautions: ["letSoften", "pips"], inInventories: "crop"},
{
latin: "Sorbus torminalis, Torminalis glaberrima", en: "Wild service tree, Chequers", de: "Elsbeere", fr: "Alisier torminal, Alise", es: "Mostajo de perucos", pt: "Mostajeiro", parts: ["fruit"], months: [10, 11], cautions: ["letSoften", "pips"], inInventories: "crop"},
{
latin: "Actinidia *", en: "Kiwi, Kiwifruit, Kiwi berry", de: "Kiwi, Kiwibeere", fr: "Kiwi, Kiwaï", es: "Kiwi", pt: "Quivi, Kiwi", parts: ["fruit"], months: [9, 11], cautions: ["allergy"]},
]};
