import type { PlantEntries } from "../plantEntry";

export const WARM_FRUIT: PlantEntries = {
other: [
{
latin: "Citrus limon, Citrus limonum, Citrus meyeri", en: "Lemon, Meyer lemon", de: "Zitrone", fr: "Citronnier, Citron", es: "Limonero, Limón", pt: "Limoeiro, Limão", parts: ["fruit"], months: [11, 5], cautions: ["citrusPeel"], inInventories: "crop"},
{
latin: "Citrus sinensis", en: "Orange, Sweet orange", de: "Orange, Apfelsine", fr: "Oranger, Orange", es: "Naranjo, Naranja", pt: "Laranjeira, Laranja", parts: ["fruit"], months: [12, 4], inInventories: "crop"},
{
latin: "Citrus aurantium", en: "Bitter orange, Seville orange", de: "Bitterorange, Pomeranze", fr: "Bigaradier, Orange amère", es: "Naranjo amargo", pt: "Laranjeira-azeda", parts: ["fruit"], months: [12, 3], cautions: ["medicines", "citrusPeel"], inInventories: "crop"},
{
latin: "Citrus reticulata, Citrus clementina, Citrus deliciosa, Citrus unshiu, Citrus tangerina", en: "Mandarin, Tangerine, Clementine, Satsuma", de: "Mandarine, Clementine", fr: "Mandarinier, Mandarine", es: "Mandarino, Mandarina", pt: "Tangerineira, Tangerina, Mexerica", parts: ["fruit"], months: [11, 2], inInventories: "crop"},
{
latin: "Citrus paradisi", en: "Grapefruit", de: "Grapefruit", fr: "Pomélo, Pamplemousse", es: "Pomelo, Toronja", pt: "Toranja", parts: ["fruit"], months: [12, 5], cautions: ["medicines"], inInventories: "crop"},
{
latin: "Citrus maxima, Citrus grandis", en: "Pomelo", de: "Pampelmuse", fr: "Pamplemoussier, Pamplemousse", es: "Pampelmusa", pt: "Cimboa", parts: ["fruit"], months: [11, 3], cautions: ["medicines"], inInventories: "crop"},
{
latin: "Citrus aurantiifolia, Citrus aurantifolia, Citrus latifolia", en: "Lime, Key lime", de: "Limette", fr: "Limettier, Citron vert", es: "Limero, Lima", pt: "Limeira, Lima", parts: ["fruit"], months: [8, 12], cautions: ["citrusPeel", "medicines"], inInventories: "crop"},
{
latin: "Citrus japonica, Fortunella, Fortunella japonica, Fortunella margarita, Fortunella crassifolia", en: "Kumquat", de: "Kumquat", fr: "Kumquat", es: "Kumquat, Quinoto", pt: "Cunquate, Kinkan", parts: ["fruit"], months: [12, 3], inInventories: "crop"},
{
latin: "Citrus trifoliata, Poncirus trifoliata", en: "Trifoliate orange", de: "Dreiblättrige Orange", fr: "Citronnier épineux", es: "Naranjo trifoliado", pt: "Laranjeira-trifoliada", parts: ["fruit"], months: [9, 11], cautions: ["cookFirst", "smallAmounts", "thorns"], inInventories: "ornamental"},
{
latin: "Citrus *", en: "Citrus", de: "Zitrusfrucht", fr: "Agrume", es: "Cítrico", pt: "Citrino", parts: ["fruit"], months: [11, 4], cautions: ["medicines", "citrusPeel"], inInventories: "crop"},
{
latin: "Mangifera indica, Mangifera", en: "Mango", de: "Mango", fr: "Manguier, Mangue", es: "Mango", pt: "Mangueira, Manga", parts: ["fruit"], months: [6, 9], cautions: ["ivyAllergy"], lookAlikes: ["cerbera"], inInventories: "crop"},
{
latin: "Persea americana, Persea gratissima", en: "Avocado", de: "Avocado", fr: "Avocatier, Avocat", es: "Aguacate, Palta", pt: "Abacateiro, Abacate", parts: ["fruit"], cautions: ["notSkinOrSeeds"], inInventories: "crop"},
{
latin: "Acca sellowiana, Feijoa sellowiana", en: "Feijoa, Pineapple guava", de: "Feijoa, Ananasguave", fr: "Feijoa, Goyavier du Brésil", es: "Feijoa", pt: "Feijoa, Goiaba-serrana", parts: ["fruit", "petals"], months: [10, 12], inInventories: "crop"},
{
latin: "Psidium guajava", en: "Guava", de: "Guave", fr: "Goyavier, Goyave", es: "Guayabo, Guayaba", pt: "Goiabeira, Goiaba", parts: ["fruit"], months: [8, 11], inInventories: "crop"},
{
latin: "Psidium cattleyanum, Psidium cattleianum", en: "Strawberry guava", de: "Erdbeerguave", fr: "Goyavier de Chine", es: "Arazá rojo", pt: "Araçá", parts: ["fruit"], months: [8, 11], inInventories: "crop"},
{
latin: "Psidium *", en: "Guava", de: "Guave", fr: "Goyavier, Goyave", es: "Guayabo, Guayaba", pt: "Goiabeira, Goiaba", parts: ["fruit"], months: [8, 11]},
{
latin: "Passiflora edulis", en: "Passion fruit, Passionfruit", de: "Maracuja, Passionsfrucht", fr: "Fruit de la passion, Grenadille", es: "Maracuyá, Parchita", pt: "Maracujá", parts: ["fruit"], months: [7, 10], cautions: ["onlyRipe", "leavesPoisonous"], inInventories: "crop"},
{
latin: "Passiflora incarnata", en: "Maypop", de: "Winterharte Passionsblume", fr: "Passiflore officinale", es: "Pasionaria morada", pt: "Maracujá-vermelho", parts: ["fruit"], months: [8, 10], cautions: ["onlyRipe", "pregnancy"]},
{
latin: "Passiflora caerulea", en: "Blue passion flower", de: "Blaue Passionsblume", fr: "Passiflore bleue", es: "Pasionaria azul, Mburucuyá", pt: "Maracujá-azul", parts: ["fruit"], months: [8, 10], cautions: ["onlyRipe", "leavesPoisonous"]},
{
latin: "Opuntia ficus-indica", en: "Prickly pear, Barbary fig", de: "Kaktusfeige, Feigenkaktus", fr: "Figuier de Barbarie", es: "Chumbera, Nopal, Tuna, Higo chumbo", pt: "Figueira-da-índia, Tabaibo", parts: ["fruit", "pads"], months: [8, 10], cautions: ["fineSpines"], lookAlikes: ["euphorbia"], inInventories: "crop"},
{
latin: "Opuntia *", en: "Prickly pear", de: "Kaktusfeige, Opuntie", fr: "Oponce", es: "Nopal, Tuna", pt: "Opúncia", parts: ["fruit", "pads"], months: [8, 10], cautions: ["fineSpines"], lookAlikes: ["euphorbia"]},
{
latin: "Hylocereus *, Selenicereus undatus", en: "Dragon fruit, Pitaya", de: "Drachenfrucht", fr: "Fruit du dragon", es: "Pitahaya", pt: "Pitaia", parts: ["fruit"], months: [7, 10], cautions: ["thorns"]},
{
latin: "Echinocereus engelmannii", en: "Strawberry hedgehog cactus", de: "Igelsäulenkaktus", fr: "Cactus hérisson", es: "Alicoche fresa", pt: "Cato-ouriço", parts: ["fruit"], months: [5, 7], cautions: ["fineSpines", "protected"]},
{
latin: "Carpobrotus *", en: "Sea fig, Pigface, Sour fig", de: "Essbare Mittagsblume", fr: "Griffe de sorcière", es: "Uña de león", pt: "Chorão-das-praias", parts: ["fruit"], months: [6, 9], cautions: ["smallAmounts"]},
{
latin: "Musa *", en: "Banana, Plantain", de: "Banane", fr: "Bananier, Banane", es: "Platanera, Plátano, Banana", pt: "Bananeira, Banana", parts: ["fruit", "buds"]},
{
latin: "Cocos nucifera", en: "Coconut", de: "Kokosnuss, Kokospalme", fr: "Cocotier, Noix de coco", es: "Cocotero, Coco", pt: "Coqueiro, Coco", parts: ["nuts"], months: [1, 12], cautions: ["heavyCones"], inInventories: "crop"},
{
latin: "Phoenix dactylifera", en: "Date palm, Date", de: "Dattelpalme, Dattel", fr: "Dattier, Datte", es: "Palmera datilera, Dátil", pt: "Tamareira, Tâmara", parts: ["fruit"], months: [9, 11], cautions: ["thorns"], lookAlikes: ["cycas"], inInventories: "crop"},
{
latin: "Butia *", en: "Jelly palm, Pindo palm", de: "Geleepalme", fr: "Palmier abricot", es: "Butiá", pt: "Butiá", parts: ["fruit"], months: [6, 9], lookAlikes: ["cycas"]},
{
latin: "Syagrus romanzoffiana", en: "Queen palm", de: "Romanzoffpalme", fr: "Palmier reine", es: "Pindó", pt: "Jerivá", parts: ["fruit"], cautions: ["notSeeds"], lookAlikes: ["cycas"]},
{
latin: "Euterpe oleracea", en: "Açaí", de: "Açaí, Kohlpalme", fr: "Açaï", es: "Asaí", pt: "Açaí", parts: ["fruit"], cautions: ["acai"]},
{
latin: "Carica papaya", en: "Papaya, Pawpaw", de: "Papaya", fr: "Papayer, Papaye", es: "Papayo, Papaya, Lechosa", pt: "Mamoeiro, Mamão, Papaia", parts: ["fruit"], cautions: ["unripePregnancy", "sapIrritates"], inInventories: "crop"},
{
latin: "Eugenia uniflora", en: "Surinam cherry", de: "Surinamkirsche", fr: "Cerisier de Cayenne", es: "Pitanga, Ñangapiry", pt: "Pitangueira, Pitanga", parts: ["fruit"], months: [4, 6], cautions: ["notSeeds"], inInventories: "crop"},
{
latin: "Syzygium, Syzygium australe, Syzygium paniculatum, Syzygium luehmannii, Syzygium smithii, Acmena smithii", en: "Lilly pilly, Riberry, Brush cherry", de: "Kirschmyrte", fr: "Lilly pilly", es: "Cereza magenta", pt: "Cereja-australiana", parts: ["fruit"], cautions: ["notSeeds"], lookAlikes: ["ligustrum"], inInventories: "crop"},
{
latin: "Syzygium cumini", en: "Java plum, Jamun", de: "Jambolanapflaume", fr: "Jamblon", es: "Jambolán", pt: "Jamelão, Jambolão", parts: ["fruit"], months: [6, 8], cautions: ["notSeeds"], inInventories: "crop"},
{
latin: "Syzygium jambos", en: "Rose apple", de: "Rosenapfel", fr: "Jambrosade", es: "Pomarrosa", pt: "Jambo-amarelo", parts: ["fruit"], months: [5, 7], cautions: ["notRootsOrSeeds"], inInventories: "crop"},
{
latin: "Syzygium samarangense", en: "Wax apple, Java apple", de: "Javaapfel", fr: "Jamalac", es: "Manzana de Java", pt: "Jambo-rosa", parts: ["fruit"], months: [5, 8], cautions: ["notSeeds"]},
{
latin: "Plinia cauliflora, Myrciaria cauliflora", en: "Jaboticaba", de: "Jaboticaba, Baumstammkirsche", fr: "Jaboticaba", es: "Yabuticaba, Guapurú", pt: "Jabuticaba, Jabuticabeira", parts: ["fruit"], inInventories: "crop"},
{
latin: "Malpighia emarginata, Malpighia glabra", en: "Acerola, Barbados cherry", de: "Acerola", fr: "Acérola", es: "Acerola, Semeruco", pt: "Acerola", parts: ["fruit"], cautions: ["notSeeds"]},
{
latin: "Litchi chinensis", en: "Lychee", de: "Litschi", fr: "Litchi", es: "Lichi", pt: "Lichia", parts: ["fruit"], months: [5, 7], cautions: ["lychee", "notSeeds"], inInventories: "crop"},
{
latin: "Dimocarpus longan", en: "Longan", de: "Longan", fr: "Longanier", es: "Longan", pt: "Longana", parts: ["fruit"], months: [7, 9], cautions: ["onlyRipe", "notSeeds"], inInventories: "crop"},
{
latin: "Melicoccus bijugatus, Melicoccus", en: "Spanish lime, Guinep", de: "Mamoncillo", fr: "Quenettier, Quenette", es: "Mamoncillo, Quenepa", pt: "Mamoncilho", parts: ["fruit"], months: [6, 9], cautions: ["onlyRipe", "choking"]},
{
latin: "Casimiroa edulis", en: "White sapote", de: "Weiße Sapote", fr: "Sapote blanche", es: "Zapote blanco", pt: "Sapota-branca", parts: ["fruit"], cautions: ["notSkinOrSeeds"], inInventories: "crop"},
{
latin: "Manilkara zapota", en: "Sapodilla", de: "Breiapfel", fr: "Sapotillier", es: "Chicozapote", pt: "Sapoti", parts: ["fruit"], cautions: ["notSeeds"], inInventories: "crop"},
{
latin: "Annona, Annona squamosa, Annona cherimola, Annona muricata, Annona reticulata", en: "Custard apple, Cherimoya, Soursop, Sugar apple", de: "Annone, Cherimoya", fr: "Anone, Corossol, Pomme cannelle", es: "Anona, Chirimoya, Guanábana", pt: "Anona, Graviola, Fruta-do-conde", parts: ["fruit"], cautions: ["notSkinOrSeeds", "annonacin"]},
{
latin: "Averrhoa carambola", en: "Star fruit, Starfruit, Carambola", de: "Sternfrucht, Karambole", fr: "Carambolier, Carambole", es: "Carambola", pt: "Carambola", parts: ["fruit"], cautions: ["starFruit", "medicines"]},
{
latin: "Coccoloba uvifera", en: "Sea grape", de: "Meertraube", fr: "Raisinier bord de mer", es: "Uva de playa", pt: "Uva-da-praia", parts: ["fruit"], months: [8, 10], lookAlikes: ["hippomane"], inInventories: "crop"},
{
latin: "Chrysobalanus icaco", en: "Cocoplum", de: "Kokospflaume", fr: "Icaquier", es: "Icaco", pt: "Guajuru", parts: ["fruit"], lookAlikes: ["hippomane"]},
{
latin: "Carissa macrocarpa", en: "Natal plum", de: "Natalpflaume", fr: "Prunier du Natal", es: "Ciruelo de Natal", pt: "Ameixa-de-natal", parts: ["fruit"], cautions: ["onlyRipe", "restPoisonous"], lookAlikes: ["acokanthera"]},
{
latin: "Harpephyllum caffrum, Harpephyllum afrum", en: "African wild plum", de: "Afrikanische Wildpflaume", fr: "Prunier du Cap", es: "Ciruelo africano", pt: "Ameixa-africana", parts: ["fruit"], months: [9, 2], cautions: ["ivyAllergy"]},
{
latin: "Spondias, Spondias purpurea, Spondias mombin, Spondias dulcis", en: "Mombin, Hog plum, Ambarella", de: "Mombinpflaume", fr: "Mombin, Prune de Cythère", es: "Jocote, Jobo", pt: "Cajá, Seriguela", parts: ["fruit"], cautions: ["ivyAllergy"]},
{
latin: "Tamarindus indica", en: "Tamarind", de: "Tamarinde", fr: "Tamarinier, Tamarin", es: "Tamarindo", pt: "Tamarindo", parts: ["podPulp"], months: [3, 6], inInventories: "crop"},
{
latin: "Inga edulis", en: "Ice-cream bean", de: "Eiscremebohne", fr: "Pois doux", es: "Guaba, Guama", pt: "Ingá", parts: ["podPulp"], cautions: ["notSeeds"]},
{
latin: "Prosopis, Prosopis glandulosa, Prosopis velutina, Prosopis pubescens", en: "Mesquite", de: "Mesquite", fr: "Mesquite", es: "Mezquite", pt: "Algaroba", parts: ["pods"], months: [6, 8], cautions: ["mould", "thorns"]},
{
latin: "Gleditsia triacanthos", en: "Honey locust", de: "Gleditschie, Lederhülsenbaum", fr: "Févier d’Amérique", es: "Acacia de tres espinas", pt: "Espinheiro-da-virgínia", parts: ["podPulp"], months: [9, 11], cautions: ["leavesPoisonous", "smallAmounts", "thorns"], lookAlikes: ["gymnocladus", "robinia"]},
{
latin: "Artocarpus heterophyllus", en: "Jackfruit", de: "Jackfrucht", fr: "Jacquier", es: "Yaca", pt: "Jaqueira, Jaca", parts: ["fruit"], months: [6, 9], cautions: ["allergy", "heavyCones"], inInventories: "crop"},
{
latin: "Artocarpus altilis", en: "Breadfruit", de: "Brotfrucht", fr: "Arbre à pain", es: "Árbol del pan", pt: "Fruta-pão", parts: ["fruit"], cautions: ["cookFirst"], inInventories: "crop"},
{
latin: "Podocarpus elatus", en: "Illawarra plum", de: "Illawarrapflaume", fr: "Prunier d’Illawarra", es: "Ciruelo de Illawarra", pt: "Ameixa-de-illawarra", parts: ["fruit"], months: [9, 1], cautions: ["notSeeds"], lookAlikes: ["taxus"]},
{
latin: "Santalum acuminatum", en: "Quandong", de: "Quandong", fr: "Quandong", es: "Quandong", pt: "Quandong", parts: ["fruit"], months: [2, 5], cautions: ["protected"]},
{
latin: "Solanum betaceum", en: "Tamarillo, Tree tomato", de: "Tamarillo, Baumtomate", fr: "Tamarillo", es: "Tomate de árbol", pt: "Tamarilho", parts: ["fruit"], cautions: ["onlyRipe", "leavesPoisonous"]},
{
latin: "Ugni molinae", en: "Chilean guava", de: "Chilenische Guave", fr: "Goyavier du Chili", es: "Murtilla", pt: "Murtilha", parts: ["fruit"], months: [9, 11]},
{
latin: "Schinus molle", en: "Peruvian pepper, Pink peppercorn", de: "Peruanischer Pfefferbaum, Rosa Pfeffer", fr: "Faux-poivrier, Baie rose", es: "Falso pimentero, Molle, Pirul", pt: "Aroeira-salsa", parts: ["fruit"], months: [9, 12], cautions: ["spiceOnly", "notChildren", "ivyAllergy", "nutAllergy"]},
{
latin: "Schinus terebinthifolia, Schinus terebinthifolius", en: "Brazilian pepper, Pink peppercorn", de: "Brasilianischer Pfefferbaum, Rosa Pfeffer", fr: "Poivrier du Brésil, Baie rose", es: "Pimentero brasileño", pt: "Aroeira-vermelha, Pimenta-rosa", parts: ["fruit"], months: [11, 2], cautions: ["spiceOnly", "notChildren", "ivyAllergy", "nutAllergy"], lookAlikes: ["ilex"]},
]};
