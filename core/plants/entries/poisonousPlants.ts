import type { PlantEntries } from "../plantEntry";

export const POISONOUS_PLANTS: PlantEntries = {
other: [
{
latin: "Taxus *", en: "Yew, Yew tree, Yew berry", de: "Eibe", fr: "If", es: "Tejo", pt: "Teixo", cautions: ["deadly", "yew"]},
{
latin: "Taxus baccata", en: "Yew, English yew, Common yew, European yew", de: "Eibe, Europäische Eibe, Gemeine Eibe", fr: "If, If commun", es: "Tejo, Tejo común", pt: "Teixo", cautions: ["deadly", "yew"]},
{
latin: "Prunus laurocerasus, Laurocerasus, Laurocerasus officinalis", en: "Cherry laurel, Laurel, English laurel", de: "Kirschlorbeer, Lorbeerkirsche", fr: "Laurier-cerise, Laurier-palme, Laurier", es: "Laurel cerezo, Lauroceraso", pt: "Louro-cerejo, Loureiro-cerejeira", cautions: ["cyanide", "berriesPoisonous"]},
{
latin: "Aesculus hippocastanum, Castanea hippocastanum", en: "Horse chestnut, Conker, Chestnut, Horsechestnut", de: "Rosskastanie, Kastanie, Gewöhnliche Rosskastanie", fr: "Marronnier, Marronnier d’Inde, Marron", es: "Castaño de Indias", pt: "Castanheiro-da-índia", cautions: ["allParts", "chestnut"]},
{
latin: "Aesculus *, Castanea carnea", en: "Buckeye or horse chestnut, Buckeye", de: "Pavie oder Rosskastanie, Pavie", fr: "Pavier ou marronnier, Pavier", es: "Falso castaño", pt: "Falso-castanheiro", cautions: ["allParts", "chestnut"]},
{
latin: "Prunus amara, Prunus dulcis amara, Prunus amygdalus amara, Amygdalus communis amara", en: "Bitter almond", de: "Bittermandel", fr: "Amandier amer, Amande amère", es: "Almendro amargo, Almendra amarga", pt: "Amendoeira-amarga, Amêndoa-amarga", cautions: ["deadly", "cyanide"]},
{
latin: "Prunus lusitanica", en: "Portugal laurel", de: "Portugiesischer Kirschlorbeer", fr: "Laurier du Portugal", es: "Laurel de Portugal", pt: "Azereiro", cautions: ["cyanide", "berriesPoisonous"]},
{
latin: "Prunus caroliniana", en: "Carolina cherry laurel", de: "Carolinakirschlorbeer", fr: "Laurier-cerise de Caroline", es: "Laurel cerezo de Carolina", pt: "Louro-cerejo-da-carolina", cautions: ["cyanide", "berriesPoisonous"]},
{
latin: "Atropa belladonna, Atropa, Atropa bella-donna", en: "Deadly nightshade, Belladonna, Nightshade", de: "Tollkirsche, Schwarze Tollkirsche", fr: "Belladone", es: "Belladona", pt: "Beladona", cautions: ["deadly", "allParts"]},
{
latin: "Solanum dulcamara", en: "Bittersweet, Woody nightshade, Nightshade", de: "Bittersüßer Nachtschatten, Nachtschatten", fr: "Douce-amère", es: "Dulcamara", pt: "Doce-amarga", cautions: ["allParts"]},
{
latin: "Solanum nigrum", en: "Black nightshade, Nightshade", de: "Schwarzer Nachtschatten, Nachtschatten", fr: "Morelle noire", es: "Hierba mora", pt: "Erva-moura", cautions: ["greenBerries"]},
{
latin: "Datura *", en: "Thorn apple, Jimsonweed", de: "Stechapfel", fr: "Stramoine", es: "Estramonio, Toloache", pt: "Figueira-do-inferno, Estramónio", cautions: ["deadly", "allParts"]},
{
latin: "Mandragora *", en: "Mandrake", de: "Alraune", fr: "Mandragore", es: "Mandrágora", pt: "Mandrágora", cautions: ["deadly", "allParts"]},
{
latin: "Conium maculatum, Conium", en: "Hemlock, Poison hemlock", de: "Gefleckter Schierling, Schierling", fr: "Grande ciguë, Ciguë", es: "Cicuta mayor, Cicuta", pt: "Cicuta-maior, Ansarinha-malhada", cautions: ["deadly", "allParts"]},
{
latin: "Cicuta *", en: "Water hemlock, Cowbane", de: "Wasserschierling", fr: "Ciguë aquatique, Cicutaire", es: "Cicuta acuática", pt: "Cicuta-aquática", cautions: ["deadly", "allParts"]},
{
latin: "Oenanthe *", en: "Water dropwort, Hemlock water dropwort", de: "Rebendolde", fr: "Œnanthe, Œnanthe safranée", es: "Nabo del diablo", pt: "Embude", cautions: ["deadly", "allParts"]},
{
latin: "Aethusa cynapium, Aethusa", en: "Fool’s parsley", de: "Hundspetersilie", fr: "Petite ciguë", es: "Cicuta menor", pt: "Cicuta-menor", cautions: ["allParts"]},
{
latin: "Ferula communis", en: "Giant fennel", de: "Riesenfenchel", fr: "Grande férule", es: "Cañaheja", pt: "Canafrecha", cautions: ["allParts"]},
{
latin: "Heracleum mantegazzianum", en: "Giant hogweed, Hogweed", de: "Riesenbärenklau, Herkulesstaude, Bärenklau", fr: "Berce du Caucase, Berce", es: "Perejil gigante", pt: "Canabrás-gigante", cautions: ["doNotTouch", "sapBurns"]},
{
latin: "Colchicum *", en: "Autumn crocus, Meadow saffron", de: "Herbstzeitlose", fr: "Colchique", es: "Cólquico", pt: "Cólquico", cautions: ["deadly", "allParts", "delayed"]},
{
latin: "Convallaria majalis, Convallaria", en: "Lily of the valley", de: "Maiglöckchen", fr: "Muguet", es: "Lirio de los valles, Muguete", pt: "Lírio-do-vale", cautions: ["allParts", "heart"]},
{
latin: "Arum *", en: "Lords-and-ladies, Cuckoo pint", de: "Aronstab", fr: "Gouet", es: "Aro", pt: "Jarro", cautions: ["allParts", "burnsMouth"]},
{
latin: "Veratrum *", en: "False hellebore", de: "Germer, Weißer Germer", fr: "Vérâtre", es: "Vedegambre", pt: "Heléboro-branco", cautions: ["deadly", "allParts"]},
{
latin: "Toxicoscordion *, Zigadenus, Zigadenus venenosus", en: "Death camas", de: "Giftige Jochlilie", fr: "Zigadène", es: "Camas de la muerte", pt: "Camas-da-morte", cautions: ["deadly", "allParts"]},
{
latin: "Narcissus *", en: "Daffodil", de: "Narzisse, Osterglocke", fr: "Narcisse, Jonquille", es: "Narciso", pt: "Narciso", cautions: ["allParts"]},
{
latin: "Hyacinthoides *", en: "Bluebell", de: "Hasenglöckchen", fr: "Jacinthe des bois", es: "Jacinto de los bosques", pt: "Jacinto-dos-campos", cautions: ["allParts"]},
{
latin: "Iris *", en: "Iris, Yellow flag", de: "Schwertlilie", fr: "Iris", es: "Lirio", pt: "Lírio", cautions: ["allParts"]},
{
latin: "Digitalis *", en: "Foxglove", de: "Fingerhut", fr: "Digitale", es: "Dedalera", pt: "Dedaleira", cautions: ["deadly", "allParts", "heart"]},
{
latin: "Aconitum *", en: "Monkshood, Wolfsbane, Aconite", de: "Eisenhut", fr: "Aconit", es: "Acónito", pt: "Acónito", cautions: ["deadly", "allParts", "doNotTouch"]},
{
latin: "Jacobaea *, Senecio, Senecio jacobaea, Senecio vulgaris", en: "Ragwort or groundsel, Ragwort, Groundsel", de: "Greiskraut, Kreuzkraut, Jakobskreuzkraut", fr: "Séneçon", es: "Hierba de Santiago, Hierba cana", pt: "Tasneira", cautions: ["liver"]},
{
latin: "Chamaeleon gummifer, Atractylis gummifera, Carlina gummifera", en: "Glue thistle", de: "Mastixdistel", fr: "Chardon à glu", es: "Cardo de liga", pt: "Cardo-do-visco", cautions: ["deadly", "liver"]},
{
latin: "Ficaria verna, Ranunculus ficaria", en: "Lesser celandine", de: "Scharbockskraut", fr: "Ficaire", es: "Celidonia menor", pt: "Celidónia-menor", cautions: ["allParts", "sapIrritates"]},
{
latin: "Euphorbia *", en: "Spurge", de: "Wolfsmilch", fr: "Euphorbe", es: "Lechetrezna", pt: "Eufórbia, Maleiteira", cautions: ["allParts", "sapIrritates"]},
{
latin: "Lysimachia arvensis, Anagallis arvensis", en: "Scarlet pimpernel", de: "Ackergauchheil", fr: "Mouron rouge", es: "Murajes", pt: "Morrião", cautions: ["allParts"]},
{
latin: "Pteridium *", en: "Bracken", de: "Adlerfarn", fr: "Fougère-aigle", es: "Helecho común", pt: "Feto-ordinário", cautions: ["allParts", "cancer"]},
{
latin: "Symplocarpus *", en: "Skunk cabbage", de: "Stinkkohl", fr: "Chou puant", es: "Col fétida", pt: "Repolho-gambá", cautions: ["allParts", "burnsMouth"]},
{
latin: "Arisaema *", en: "Jack-in-the-pulpit", de: "Feuerkolben", fr: "Petit prêcheur", es: "Arisema", pt: "Arisema", cautions: ["allParts", "burnsMouth"]},
{
latin: "Sanguinaria canadensis, Sanguinaria", en: "Bloodroot", de: "Kanadische Blutwurz", fr: "Sanguinaire du Canada", es: "Sanguinaria del Canadá", pt: "Sanguinária-do-canadá", cautions: ["allParts", "sapIrritates"]},
{
latin: "Podophyllum peltatum, Podophyllum", en: "Mayapple, May apple", de: "Maiapfel", fr: "Podophylle pelté", es: "Podófilo", pt: "Podófilo", cautions: ["mayapple"]},
{
latin: "Phytolacca *", en: "Pokeweed, Pokeberry, Inkweed", de: "Kermesbeere", fr: "Raisin d’Amérique, Phytolaque", es: "Hierba carmín", pt: "Tintureira", cautions: ["deadly", "allParts"]},
{
latin: "Sambucus ebulus", en: "Dwarf elder, Danewort", de: "Zwergholunder, Attich", fr: "Sureau yèble, Yèble", es: "Yezgo", pt: "Ébulo, Engos", cautions: ["allParts"]},
{
latin: "Sambucus racemosa", en: "Red elder, Red elderberry", de: "Roter Holunder, Traubenholunder", fr: "Sureau à grappes, Sureau rouge", es: "Saúco rojo", pt: "Sabugueiro-vermelho", cautions: ["redElder"]},
{
latin: "Rhamnus *", en: "Buckthorn, Common buckthorn", de: "Kreuzdorn", fr: "Nerprun", es: "Espino cerval, Aladierno", pt: "Aderno-bastardo", cautions: ["berriesPoisonous"]},
{
latin: "Frangula *, Rhamnus frangula", en: "Alder buckthorn", de: "Faulbaum", fr: "Bourdaine", es: "Arraclán", pt: "Sanguinho-de-água", cautions: ["berriesPoisonous"]},
{
latin: "Ligustrum *", en: "Privet", de: "Liguster", fr: "Troène", es: "Aligustre", pt: "Alfeneiro", cautions: ["berriesPoisonous", "leavesPoisonous"]},
{
latin: "Ilex *", en: "Holly", de: "Stechpalme", fr: "Houx", es: "Acebo", pt: "Azevinho", cautions: ["berriesPoisonous"]},
{
latin: "Hedera *", en: "Ivy, English ivy", de: "Efeu", fr: "Lierre", es: "Hiedra", pt: "Hera", cautions: ["allParts", "skinRash"]},
{
latin: "Lonicera *", en: "Honeysuckle", de: "Heckenkirsche, Geißblatt", fr: "Chèvrefeuille", es: "Madreselva", pt: "Madressilva", cautions: ["mostBerries"]},
{
latin: "Symphoricarpos *", en: "Snowberry, Coralberry", de: "Schneebeere, Knallerbse", fr: "Symphorine", es: "Bolita de nieve", pt: "Baga-de-neve", cautions: ["berriesPoisonous"]},
{
latin: "Cotoneaster *", en: "Cotoneaster", de: "Zwergmispel", fr: "Cotonéaster", es: "Cotoneaster", pt: "Cotoneáster", cautions: ["berriesPoisonous", "cyanide"]},
{
latin: "Nandina *", en: "Heavenly bamboo", de: "Himmelsbambus", fr: "Bambou sacré", es: "Bambú sagrado", pt: "Bambu-sagrado", cautions: ["berriesPoisonous", "cyanide"]},
{
latin: "Cornus florida", en: "Flowering dogwood", de: "Amerikanischer Blütenhartriegel", fr: "Cornouiller de Floride", es: "Cornejo florido", pt: "Corniso-florido", cautions: ["berriesSicken"]},
{
latin: "Euonymus *", en: "Spindle, Burning bush", de: "Pfaffenhütchen", fr: "Fusain", es: "Bonetero", pt: "Evónimo", cautions: ["allParts"]},
{
latin: "Daphne *", en: "Mezereon, Spurge laurel", de: "Seidelbast", fr: "Daphné, Bois-joli", es: "Torvisco", pt: "Trovisco", cautions: ["deadly", "allParts", "sapIrritates"]},
{
latin: "Viscum *", en: "Mistletoe", de: "Mistel", fr: "Gui", es: "Muérdago", pt: "Visco", cautions: ["allParts"]},
{
latin: "Paris quadrifolia", en: "Herb Paris", de: "Einbeere", fr: "Parisette", es: "Uva de raposa", pt: "Uva-de-raposa", cautions: ["allParts"]},
{
latin: "Parthenocissus *", en: "Virginia creeper", de: "Jungfernrebe, Wilder Wein", fr: "Vigne vierge", es: "Parra virgen", pt: "Vinha-virgem", cautions: ["berriesPoisonous", "skinRash"]},
{
latin: "Menispermum *", en: "Moonseed", de: "Mondsame", fr: "Ménisperme", es: "Menispermo", pt: "Menispermo", cautions: ["deadly", "moonseed"]},
{
latin: "Bryonia *", en: "White bryony, Bryony", de: "Zaunrübe", fr: "Bryone", es: "Nueza", pt: "Norça-branca, Briónia", cautions: ["deadly", "allParts"]},
{
latin: "Dioscorea communis, Tamus communis", en: "Black bryony, Bryony", de: "Schmerwurz", fr: "Tamier", es: "Nueza negra", pt: "Norça-preta", cautions: ["allParts", "skinRash"]},
{
latin: "Coriaria *", en: "Redoul, Tutu", de: "Gerberstrauch", fr: "Corroyère, Redoul", es: "Emborrachacabras", pt: "Coriária", cautions: ["deadly", "allParts"]},
{
latin: "Lantana *", en: "Lantana", de: "Wandelröschen", fr: "Lantanier", es: "Lantana", pt: "Cambará", cautions: ["berriesPoisonous", "leavesPoisonous"]},
{
latin: "Toxicodendron *, Rhus radicans, Rhus toxicodendron, Rhus vernix, Rhus diversiloba", en: "Poison ivy or poison sumac, Poison ivy, Poison oak, Poison sumac", de: "Giftsumach, Giftefeu", fr: "Sumac vénéneux, Herbe à puce", es: "Hiedra venenosa", pt: "Hera-venenosa", cautions: ["doNotTouch", "allParts"]},
{
latin: "Nerium *", en: "Oleander", de: "Oleander", fr: "Laurier-rose, Laurier", es: "Adelfa", pt: "Loendro, Espirradeira", cautions: ["deadly", "allParts", "heart"]},
{
latin: "Cascabela *, Thevetia, Thevetia peruviana", en: "Yellow oleander", de: "Gelber Oleander, Schellenbaum", fr: "Laurier jaune", es: "Adelfa amarilla", pt: "Chapéu-de-napoleão", cautions: ["deadly", "allParts", "heart"]},
{
latin: "Cerbera *", en: "Sea mango, Pong-pong", de: "Zerberusbaum", fr: "Faux manguier", es: "Mango de mar", pt: "Manga-brava", cautions: ["deadly", "allParts", "heart"]},
{
latin: "Acokanthera *", en: "Bushman’s poison", de: "Schöngift", fr: "Acokanthéra", es: "Laurel tóxico", pt: "Acocantera", cautions: ["deadly", "allParts", "heart"]},
{
latin: "Kalmia *", en: "Mountain laurel, Sheep laurel", de: "Berglorbeer, Lorbeerrose", fr: "Laurier des montagnes", es: "Laurel de montaña", pt: "Loureiro-da-montanha", cautions: ["allParts", "heart"]},
{
latin: "Rhododendron *", en: "Rhododendron, Azalea", de: "Rhododendron, Azalee", fr: "Rhododendron, Azalée", es: "Rododendro, Azalea", pt: "Rododendro, Azálea", cautions: ["allParts", "heart"]},
{
latin: "Buxus *", en: "Box, Boxwood", de: "Buchsbaum", fr: "Buis", es: "Boj", pt: "Buxo", cautions: ["allParts"]},
{
latin: "Laburnum *", en: "Laburnum, Golden chain", de: "Goldregen", fr: "Cytise", es: "Lluvia de oro", pt: "Laburno", cautions: ["deadly", "allParts"]},
{
latin: "Robinia *", en: "Black locust, False acacia", de: "Robinie, Scheinakazie", fr: "Robinier, Faux-acacia", es: "Falsa acacia", pt: "Acácia-bastarda", cautions: ["robinia"]},
{
latin: "Wisteria *", en: "Wisteria", de: "Blauregen, Glyzinie", fr: "Glycine", es: "Glicinia", pt: "Glicínia", cautions: ["podsPoisonous"]},
{
latin: "Gymnocladus *", en: "Kentucky coffeetree", de: "Geweihbaum", fr: "Chicot du Canada", es: "Cafeto de Kentucky", pt: "Cafeeiro-do-kentucky", cautions: ["podsPoisonous", "leavesPoisonous"]},
{
latin: "Castanospermum *", en: "Moreton Bay chestnut", de: "Australische Kastanie", fr: "Châtaignier d’Australie", es: "Castaño de Australia", pt: "Castanheiro-da-austrália", cautions: ["podsPoisonous"]},
{
latin: "Melia *", en: "Chinaberry, White cedar", de: "Zedrachbaum", fr: "Lilas de Perse", es: "Cinamomo", pt: "Amargoseira", cautions: ["deadly", "allParts"]},
{
latin: "Ricinus *", en: "Castor bean, Castor oil plant", de: "Rizinus, Wunderbaum", fr: "Ricin", es: "Ricino, Higuerilla", pt: "Rícino, Mamona", cautions: ["deadly", "allParts", "delayed"]},
{
latin: "Hippomane *", en: "Manchineel", de: "Manchinelbaum", fr: "Mancenillier", es: "Manzanillo de la muerte", pt: "Mancenilheira", cautions: ["deadly", "allParts", "doNotTouch"]},
{
latin: "Blighia *", en: "Ackee", de: "Akee", fr: "Aki", es: "Seso vegetal", pt: "Castanheiro-da-áfrica", cautions: ["ackee"]},
{
latin: "Cycas *", en: "Sago palm, Cycad", de: "Palmfarn", fr: "Cycas", es: "Cica", pt: "Cica", cautions: ["deadly", "allParts"]},
{
latin: "Juniperus sabina", en: "Savin", de: "Sadebaum, Stinkwacholder", fr: "Sabine, Genévrier sabine", es: "Sabina rastrera", pt: "Sabina-rasteira", cautions: ["deadly", "allParts"]},
],
mushroom: [
{
latin: "Amanita phalloides", en: "Death cap, Deathcap", de: "Grüner Knollenblätterpilz, Knollenblätterpilz", fr: "Amanite phalloïde", es: "Oronja verde", pt: "Cicuta-verde, Chapéu-da-morte", cautions: ["deadly", "delayed"]},
{
latin: "Amanita virosa, Amanita verna, Amanita bisporigera, Amanita ocreata", en: "Destroying angel", de: "Weißer Knollenblätterpilz, Knollenblätterpilz", fr: "Amanite vireuse", es: "Ángel destructor", pt: "Anjo-destruidor", cautions: ["deadly", "delayed"]},
{
latin: "Amanita pantherina", en: "Panther cap", de: "Pantherpilz", fr: "Amanite panthère", es: "Amanita pantera", pt: "Amanita-pantera", cautions: ["nerves"]},
{
latin: "Amanita muscaria", en: "Fly agaric", de: "Fliegenpilz", fr: "Amanite tue-mouches", es: "Matamoscas", pt: "Mata-moscas", cautions: ["nerves"]},
{
latin: "Amanita *", en: "Amanita", de: "Wulstling", fr: "Amanite", es: "Amanita", pt: "Amanita", cautions: ["deadlyKinds", "delayed"]},
{
latin: "Galerina *", en: "Funeral bell", de: "Gifthäubling", fr: "Galère marginée", es: "Galerina", pt: "Galerina", cautions: ["deadly", "delayed"]},
{
latin: "Cortinarius *", en: "Webcap, Deadly webcap", de: "Schleierling, Raukopf", fr: "Cortinaire", es: "Cortinario", pt: "Cortinário", cautions: ["deadlyKinds", "delayed"]},
{
latin: "Lepiota *", en: "Dapperling", de: "Giftschirmling", fr: "Petite lépiote", es: "Lepiota", pt: "Lepiota", cautions: ["deadlyKinds", "delayed"]},
{
latin: "Gyromitra *", en: "False morel", de: "Lorchel, Frühjahrslorchel", fr: "Gyromitre, Fausse morille", es: "Falsa colmenilla", pt: "Falsa-pantorra", cautions: ["deadly", "delayed"]},
{
latin: "Omphalotus *", en: "Jack-o’-lantern mushroom, Ghost fungus", de: "Ölbaumpilz, Ölbaumtrichterling", fr: "Clitocybe de l’olivier", es: "Seta de olivo", pt: "Cogumelo-da-oliveira", cautions: ["sickness"]},
{
latin: "Chlorophyllum molybdites", en: "False parasol, Green-spored parasol", de: "Grünsporschirmling", fr: "Lépiote de Morgan", es: "Falso parasol", pt: "Falso-frade", cautions: ["sickness"]},
{
latin: "Agaricus xanthodermus", en: "Yellow stainer", de: "Karbolchampignon", fr: "Agaric jaunissant", es: "Champiñón amarilleante", pt: "Agárico-amarelecente", cautions: ["sickness"]},
{
latin: "Rubroboletus satanas, Boletus satanas", en: "Devil’s bolete, Satan’s bolete", de: "Satansröhrling, Satanspilz", fr: "Bolet Satan", es: "Boleto de Satanás", pt: "Boleto-de-satanás", cautions: ["sickness"]},
{
latin: "Scleroderma *", en: "Earthball", de: "Kartoffelbovist", fr: "Scléroderme", es: "Escleroderma", pt: "Escleroderma", cautions: ["sickness"]},
{
latin: "Lactarius torminosus", en: "Woolly milk cap", de: "Birkenmilchling", fr: "Lactaire à toison", es: "Falso níscalo", pt: "Falsa-sancha", cautions: ["sickness"]},
{
latin: "Paxillus involutus", en: "Brown roll-rim", de: "Kahler Krempling", fr: "Paxille enroulé", es: "Paxilo enrollado", pt: "Paxilo-enrolado", cautions: ["hasKilled"]},
{
latin: "Pleurocybella porrigens", en: "Angel’s wings", de: "Ohrförmiger Seitling", fr: "Pleurote en oreille", es: "Alas de ángel", pt: "Asas-de-anjo", cautions: ["hasKilled"]},
{
latin: "Coprinopsis atramentaria, Coprinus atramentarius", en: "Common ink cap", de: "Faltentintling", fr: "Coprin noir d’encre", es: "Coprino entintado", pt: "Coprino-de-tinta", cautions: ["alcohol"]},
]};
