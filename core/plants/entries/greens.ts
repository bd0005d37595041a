import type { PlantEntries } from "../plantEntry";

export const GREENS: PlantEntries = {
herb: [
{
latin: "Allium ursinum", en: "Wild garlic, Ramsons, Bear’s garlic", de: "Bärlauch", fr: "Ail des ours", es: "Ajo de oso", pt: "Alho-dos-ursos", parts: ["leaves", "flowers"], months: [3, 5], cautions: ["garlicSmell"], lookAlikes: ["colchicum", "convallaria-majalis", "arum", "veratrum"]},
{
latin: "Allium tricoccum", en: "Ramps, Wild leek", de: "Amerikanischer Bärlauch", fr: "Ail des bois", es: "Puerro silvestre americano", pt: "Alho-selvagem-americano", parts: ["leaves"], months: [4, 5], cautions: ["garlicSmell", "protected"], lookAlikes: ["veratrum", "convallaria-majalis", "symplocarpus"]},
{
latin: "Allium triquetrum", en: "Three-cornered leek, Onion weed", de: "Glöckchenlauch", fr: "Ail à trois angles", es: "Lágrimas de la Virgen", pt: "Alho-triangular", parts: ["leaves", "flowers"], months: [1, 5], cautions: ["garlicSmell"], lookAlikes: ["narcissus", "hyacinthoides"]},
{
latin: "Allium *", en: "Wild onion or garlic, Wild onion, Crow garlic, Garlic", de: "Lauch, Wilder Lauch, Knoblauch", fr: "Ail sauvage, Ail", es: "Ajo silvestre, Ajo", pt: "Alho-bravo, Alho", parts: ["leaves", "bulbs"], months: [3, 6], cautions: ["garlicSmell"], lookAlikes: ["toxicoscordion", "colchicum", "narcissus", "convallaria-majalis"]},
{
latin: "Urtica dioica", en: "Stinging nettle, Nettle", de: "Brennnessel, Große Brennnessel", fr: "Grande ortie, Ortie", es: "Ortiga mayor, Ortiga", pt: "Urtigão, Urtiga", parts: ["youngLeaves", "seeds"], months: [3, 6], cautions: ["stings"]},
{
latin: "Urtica, Urtica urens", en: "Nettle", de: "Brennnessel, Brennessel", fr: "Ortie", es: "Ortiga", pt: "Urtiga", parts: ["youngLeaves"], months: [3, 6], cautions: ["stings"]},
{
latin: "Taraxacum officinale", en: "Dandelion, Common dandelion", de: "Löwenzahn, Pusteblume", fr: "Pissenlit", es: "Diente de león", pt: "Dente-de-leão", parts: ["youngLeaves", "flowers", "roots"], months: [3, 6], cautions: ["daisyAllergy"], lookAlikes: ["jacobaea"]},
{
latin: "Taraxacum *", en: "Dandelion", de: "Löwenzahn", fr: "Pissenlit", es: "Diente de león", pt: "Dente-de-leão", parts: ["youngLeaves", "flowers", "roots"], months: [3, 6], cautions: ["daisyAllergy"], lookAlikes: ["jacobaea"]},
{
latin: "Alliaria petiolata", en: "Garlic mustard, Jack-by-the-hedge", de: "Knoblauchsrauke", fr: "Alliaire", es: "Aliaria", pt: "Erva-alheira", parts: ["youngLeaves", "flowers"], months: [3, 6], cautions: ["smallAmounts"]},
{
latin: "Aegopodium podagraria", en: "Ground elder, Goutweed", de: "Giersch", fr: "Égopode, Herbe aux goutteux", es: "Egopodio", pt: "Egopódio", parts: ["youngLeaves"], months: [3, 6], cautions: ["carrotFamily"], lookAlikes: ["conium-maculatum", "aethusa-cynapium", "cicuta"]},
{
latin: "Daucus carota", en: "Wild carrot, Queen Anne’s lace", de: "Wilde Möhre", fr: "Carotte sauvage", es: "Zanahoria silvestre", pt: "Cenoura-brava", parts: ["roots", "flowers"], months: [6, 10], cautions: ["carrotFamily", "pregnancy", "sapBurns"], lookAlikes: ["conium-maculatum", "cicuta", "aethusa-cynapium"]},
{
latin: "Heracleum sphondylium", en: "Common hogweed, Hogweed", de: "Wiesenbärenklau, Bärenklau", fr: "Berce commune, Berce", es: "Branca ursina", pt: "Canabrás", parts: ["shoots"], months: [4, 5], cautions: ["carrotFamily", "sapBurns", "cookFirst"], lookAlikes: ["heracleum-mantegazzianum", "conium-maculatum", "oenanthe"]},
{
latin: "Heracleum maximum", en: "Cow parsnip", de: "Amerikanischer Bärenklau", fr: "Berce laineuse", es: "Heracleo americano", pt: "Canabrás-americano", parts: ["shoots"], months: [4, 6], cautions: ["carrotFamily", "sapBurns", "cookFirst"], lookAlikes: ["heracleum-mantegazzianum", "cicuta", "conium-maculatum"]},
{
latin: "Smyrnium olusatrum", en: "Alexanders", de: "Pferdeeppich", fr: "Maceron", es: "Apio caballar", pt: "Salsa-de-cavalo", parts: ["shoots"], months: [2, 4], cautions: ["carrotFamily"], lookAlikes: ["oenanthe", "conium-maculatum"]},
{
latin: "Crithmum maritimum", en: "Rock samphire, Sea fennel", de: "Meerfenchel", fr: "Criste marine", es: "Hinojo marino", pt: "Funcho-marítimo, Perrexil", parts: ["leaves"], months: [5, 9], cautions: ["carrotFamily", "protected"], lookAlikes: ["oenanthe"]},
{
latin: "Salicornia *", en: "Marsh samphire, Glasswort", de: "Queller", fr: "Salicorne", es: "Salicornia", pt: "Salicórnia", parts: ["shoots"], months: [6, 9], cautions: ["cleanWater"]},
{
latin: "Claytonia perfoliata", en: "Miner’s lettuce, Winter purslane", de: "Tellerkraut, Winterportulak", fr: "Claytone de Cuba", es: "Lechuga de minero", pt: "Beldroega-de-inverno", parts: ["leaves"], months: [2, 5], cautions: ["oxalates"]},
{
latin: "Portulaca oleracea", en: "Purslane", de: "Portulak", fr: "Pourpier", es: "Verdolaga", pt: "Beldroega", parts: ["leaves", "stalks"], months: [6, 9], cautions: ["milkySap", "oxalates"], lookAlikes: ["euphorbia"]},
{
latin: "Stellaria media", en: "Chickweed", de: "Vogelmiere", fr: "Mouron des oiseaux", es: "Pamplina", pt: "Morugem", parts: ["shoots"], months: [2, 11], cautions: ["milkySap", "smallAmounts"], lookAlikes: ["euphorbia", "lysimachia-arvensis"]},
{
latin: "Lamium purpureum", en: "Red dead-nettle, Purple dead nettle", de: "Purpurrote Taubnessel", fr: "Lamier pourpre", es: "Lamio púrpura", pt: "Lâmio-roxo", parts: ["youngLeaves", "flowers"], months: [3, 5]},
{
latin: "Lamium *", en: "Dead-nettle, Henbit", de: "Taubnessel", fr: "Lamier", es: "Ortiga muerta", pt: "Lâmio", parts: ["youngLeaves", "flowers"], months: [3, 6]},
{
latin: "Galium aparine", en: "Cleavers, Goosegrass", de: "Klettenlabkraut", fr: "Gaillet gratteron", es: "Amor de hortelano", pt: "Amor-de-hortelão", parts: ["shoots"], months: [3, 5], cautions: ["skinRash"]},
{
latin: "Plantago *", en: "Plantain weed, Plantain", de: "Wegerich, Breitwegerich", fr: "Plantain", es: "Llantén", pt: "Tanchagem", parts: ["youngLeaves"], months: [4, 9], lookAlikes: ["digitalis", "veratrum"]},
{
latin: "Plantago lanceolata", en: "Ribwort plantain, Ribwort", de: "Spitzwegerich", fr: "Plantain lancéolé", es: "Llantén menor", pt: "Tanchagem-menor", parts: ["youngLeaves"], months: [4, 9], lookAlikes: ["digitalis"]},
{
latin: "Trifolium repens", en: "White clover, Clover", de: "Weißklee, Klee", fr: "Trèfle blanc, Trèfle", es: "Trébol blanco, Trébol", pt: "Trevo-branco, Trevo", parts: ["flowers"], months: [5, 9], cautions: ["smallAmounts", "mould"]},
{
latin: "Trifolium pratense", en: "Red clover, Clover", de: "Rotklee, Klee", fr: "Trèfle des prés, Trèfle", es: "Trébol rojo, Trébol", pt: "Trevo-vermelho, Trevo", parts: ["flowers"], months: [5, 9], cautions: ["pregnancy", "bloodThinners", "mould"]},
{
latin: "Rumex acetosa", en: "Sorrel, Common sorrel", de: "Sauerampfer", fr: "Oseille", es: "Acedera", pt: "Azeda", parts: ["youngLeaves"], months: [3, 6], cautions: ["oxalates"], lookAlikes: ["arum"]},
{
latin: "Rumex crispus", en: "Curly dock, Yellow dock", de: "Krauser Ampfer", fr: "Patience crépue", es: "Romaza, Lengua de vaca", pt: "Labaça-crespa", parts: ["youngLeaves", "seeds"], months: [3, 5], cautions: ["oxalates", "cookFirst"], lookAlikes: ["arum", "digitalis"]},
{
latin: "Oxalis, Oxalis acetosella, Oxalis stricta", en: "Wood sorrel", de: "Sauerklee", fr: "Oxalis, Pain de coucou", es: "Aleluya", pt: "Trevo-azedo", parts: ["leaves"], months: [4, 9], cautions: ["oxalates"]},
{
latin: "Rheum rhabarbarum, Rheum hybridum", en: "Rhubarb", de: "Rhabarber", fr: "Rhubarbe", es: "Ruibarbo", pt: "Ruibarbo", parts: ["stalks"], months: [4, 6], cautions: ["leavesPoisonous", "oxalates"]},
{
latin: "Reynoutria japonica, Fallopia japonica, Polygonum cuspidatum", en: "Japanese knotweed, Knotweed", de: "Japanischer Staudenknöterich", fr: "Renouée du Japon", es: "Hierba nudosa japonesa", pt: "Sanguinária-do-japão", parts: ["shoots"], months: [4, 5], cautions: ["knotweed", "oxalates"], lookAlikes: ["phytolacca"]},
{
latin: "Chenopodium album", en: "Fat hen, Lamb’s quarters, Goosefoot", de: "Weißer Gänsefuß", fr: "Chénopode blanc", es: "Cenizo, Quelite", pt: "Ançarinha-branca", parts: ["youngLeaves"], months: [5, 9], cautions: ["oxalates"], lookAlikes: ["solanum-nigrum", "datura"]},
{
latin: "Amaranthus, Amaranthus retroflexus", en: "Amaranth, Pigweed", de: "Amarant, Fuchsschwanz", fr: "Amarante", es: "Amaranto, Bledo", pt: "Bredo, Caruru", parts: ["youngLeaves", "seeds"], months: [6, 9], cautions: ["oxalates", "nitrates"], lookAlikes: ["solanum-nigrum", "datura"]},
{
latin: "Beta vulgaris", en: "Sea beet, Chard", de: "Wilde Rübe, Mangold", fr: "Bette maritime, Blette", es: "Acelga silvestre, Acelga", pt: "Acelga-brava, Acelga", parts: ["leaves"], months: [3, 10], cautions: ["oxalates"], lookAlikes: ["mandragora", "arum", "datura"]},
{
latin: "Tetragonia tetragonioides", en: "New Zealand spinach, Warrigal greens", de: "Neuseeländer Spinat", fr: "Tétragone", es: "Espinaca de Nueva Zelanda", pt: "Espinafre-da-nova-zelândia", parts: ["leaves"], months: [5, 10], cautions: ["cookFirst", "oxalates"]},
{
latin: "Malva *", en: "Mallow", de: "Malve, Käsepappel", fr: "Mauve", es: "Malva", pt: "Malva", parts: ["youngLeaves", "flowers"], months: [4, 9], cautions: ["nitrates"]},
{
latin: "Capsella bursa-pastoris", en: "Shepherd’s purse", de: "Hirtentäschel", fr: "Bourse-à-pasteur", es: "Bolsa de pastor", pt: "Bolsa-de-pastor", parts: ["youngLeaves"], months: [3, 6], cautions: ["pregnancy"], lookAlikes: ["jacobaea"]},
{
latin: "Cardamine hirsuta", en: "Hairy bittercress", de: "Behaartes Schaumkraut", fr: "Cardamine hérissée", es: "Mastuerzo menor", pt: "Agrião-menor", parts: ["leaves"], months: [1, 5]},
{
latin: "Nasturtium officinale", en: "Watercress", de: "Brunnenkresse", fr: "Cresson de fontaine, Cresson", es: "Berro", pt: "Agrião", parts: ["leaves"], months: [3, 10], cautions: ["liverFluke"], lookAlikes: ["oenanthe", "cicuta"]},
{
latin: "Barbarea vulgaris", en: "Wintercress, Yellow rocket", de: "Barbarakraut", fr: "Barbarée", es: "Hierba de Santa Bárbara", pt: "Erva-de-santa-bárbara", parts: ["youngLeaves", "buds"], months: [2, 5], cautions: ["smallAmounts", "kidneys"], lookAlikes: ["jacobaea"]},
{
latin: "Diplotaxis tenuifolia", en: "Wild rocket, Wild arugula", de: "Wilde Rauke, Rucola", fr: "Roquette sauvage", es: "Rúcula silvestre", pt: "Rúcula-selvagem", parts: ["leaves"], months: [4, 10], lookAlikes: ["jacobaea"]},
{
latin: "Brassica oleracea", en: "Cabbage, Kale", de: "Kohl, Grünkohl", fr: "Chou", es: "Col, Berza", pt: "Couve", parts: ["leaves"], months: [1, 12]},
{
latin: "Brassica nigra", en: "Black mustard, Wild mustard", de: "Schwarzer Senf", fr: "Moutarde noire", es: "Mostaza negra", pt: "Mostarda-preta", parts: ["youngLeaves", "flowers", "seeds"], months: [3, 7], cautions: ["allergy"], lookAlikes: ["jacobaea"]},
{
latin: "Raphanus *", en: "Radish, Wild radish", de: "Rettich, Hederich", fr: "Radis, Ravenelle", es: "Rábano, Rabanillo", pt: "Rábano, Saramago", parts: ["youngLeaves", "flowers", "pods"], months: [3, 7], cautions: ["smallAmounts"]},
{
latin: "Tropaeolum majus, Tropaeolum", en: "Nasturtium", de: "Kapuzinerkresse", fr: "Capucine", es: "Capuchina", pt: "Capuchinha, Chagas", parts: ["leaves", "flowers"], months: [6, 10], cautions: ["smallAmounts"]},
{
latin: "Viola odorata", en: "Sweet violet, Violet", de: "Duftveilchen, Veilchen", fr: "Violette odorante, Violette", es: "Violeta común, Violeta", pt: "Violeta-de-cheiro, Violeta", parts: ["flowers", "youngLeaves"], months: [3, 4], cautions: ["notRootsOrSeeds"], lookAlikes: ["ficaria-verna"]},
{
latin: "Viola, Viola sororia, Viola tricolor", en: "Violet, Pansy", de: "Veilchen, Stiefmütterchen", fr: "Violette, Pensée", es: "Violeta", pt: "Violeta, Amor-perfeito", parts: ["flowers", "youngLeaves"], months: [3, 5], cautions: ["notRootsOrSeeds", "smallAmounts"], lookAlikes: ["ficaria-verna", "aconitum"]},
{
latin: "Bellis perennis", en: "Daisy", de: "Gänseblümchen", fr: "Pâquerette", es: "Margarita común", pt: "Bonina", parts: ["flowers", "youngLeaves"], months: [3, 10], cautions: ["daisyAllergy"]},
{
latin: "Prunella vulgaris", en: "Self-heal", de: "Kleine Braunelle", fr: "Brunelle", es: "Consuelda menor", pt: "Erva-férrea", parts: ["youngLeaves"], months: [5, 9]},
{
latin: "Borago officinalis", en: "Borage", de: "Borretsch", fr: "Bourrache", es: "Borraja", pt: "Borragem", parts: ["flowers"], months: [5, 9], cautions: ["liverAlkaloids"], lookAlikes: ["digitalis", "mandragora"]},
{
latin: "Cichorium intybus", en: "Chicory", de: "Wegwarte, Zichorie", fr: "Chicorée sauvage", es: "Achicoria", pt: "Chicória, Almeirão", parts: ["youngLeaves", "roots"], months: [3, 6], cautions: ["daisyAllergy"], lookAlikes: ["jacobaea"]},
{
latin: "Sonchus *", en: "Sow thistle", de: "Gänsedistel", fr: "Laiteron", es: "Cerraja", pt: "Serralha", parts: ["youngLeaves"], months: [3, 6], cautions: ["daisyAllergy"], lookAlikes: ["jacobaea"]},
{
latin: "Arctium *", en: "Burdock", de: "Klette", fr: "Bardane", es: "Bardana", pt: "Bardana", parts: ["roots", "stalks"], months: [9, 4], cautions: ["daisyAllergy", "digging"], lookAlikes: ["atropa-belladonna", "digitalis"]},
{
latin: "Silybum marianum", en: "Milk thistle", de: "Mariendistel", fr: "Chardon-Marie", es: "Cardo mariano", pt: "Cardo-mariano", parts: ["youngLeaves", "stalks"], months: [3, 6], cautions: ["daisyAllergy", "nitrates", "thorns"], lookAlikes: ["chamaeleon-gummifer"]},
{
latin: "Cynara cardunculus, Cynara scolymus", en: "Cardoon, Artichoke", de: "Kardone, Artischocke", fr: "Cardon, Artichaut", es: "Cardo, Alcachofa", pt: "Cardo, Alcachofra", parts: ["stalks", "buds"], months: [3, 6], cautions: ["daisyAllergy", "thorns"], lookAlikes: ["chamaeleon-gummifer"]},
{
latin: "Helianthus annuus", en: "Sunflower", de: "Sonnenblume", fr: "Tournesol", es: "Girasol", pt: "Girassol", parts: ["seeds"], months: [8, 10], cautions: ["daisyAllergy"]},
{
latin: "Helianthus tuberosus", en: "Jerusalem artichoke, Sunchoke", de: "Topinambur", fr: "Topinambour", es: "Tupinambo, Pataca", pt: "Tupinambo", parts: ["tubers"], months: [10, 3], cautions: ["upsetsSome", "digging"]},
{
latin: "Asparagus officinalis", en: "Asparagus", de: "Spargel", fr: "Asperge", es: "Espárrago", pt: "Espargo", parts: ["shoots"], months: [4, 6], cautions: ["berriesPoisonous"], lookAlikes: ["dioscorea-communis", "bryonia"]},
{
latin: "Asparagus, Asparagus acutifolius", en: "Wild asparagus", de: "Wilder Spargel", fr: "Asperge sauvage", es: "Espárrago triguero", pt: "Espargo-bravo", parts: ["shoots"], months: [2, 5], cautions: ["berriesPoisonous", "ornamentalKinds"], lookAlikes: ["dioscorea-communis", "bryonia"]},
{
latin: "Humulus lupulus", en: "Hop", de: "Hopfen", fr: "Houblon", es: "Lúpulo", pt: "Lúpulo", parts: ["shoots", "flowers"], months: [4, 9], cautions: ["skinRash"], lookAlikes: ["bryonia", "dioscorea-communis"]},
{
latin: "Matteuccia struthiopteris", en: "Ostrich fern, Fiddlehead", de: "Straußenfarn", fr: "Fougère-à-l’autruche, Tête de violon", es: "Helecho de avestruz", pt: "Feto-avestruz", parts: ["shoots"], months: [4, 5], cautions: ["fiddleheads"], lookAlikes: ["pteridium"]},
{
latin: "Typha *", en: "Cattail, Bulrush, Reedmace", de: "Rohrkolben", fr: "Massette, Quenouille", es: "Enea, Totora", pt: "Tabua", parts: ["shoots", "roots"], months: [4, 6], cautions: ["cleanWater"], lookAlikes: ["iris", "cicuta"]},
{
latin: "Hemerocallis fulva", en: "Orange daylily, Daylily", de: "Taglilie", fr: "Hémérocalle fauve", es: "Lirio de día", pt: "Lírio-de-um-dia", parts: ["buds", "flowers"], months: [6, 7], cautions: ["cookFirst", "upsetsSome"], lookAlikes: ["iris", "narcissus"]},
{
latin: "Cercis canadensis", en: "Eastern redbud, Redbud", de: "Kanadischer Judasbaum", fr: "Gainier du Canada", es: "Ciclamor de Canadá", pt: "Olaia-do-canadá", parts: ["flowers"], months: [3, 5], cautions: ["smallAmounts"], lookAlikes: ["wisteria", "daphne"]},
{
latin: "Cercis siliquastrum", en: "Judas tree", de: "Judasbaum", fr: "Arbre de Judée", es: "Árbol del amor", pt: "Olaia", parts: ["flowers"], months: [3, 5], cautions: ["smallAmounts"], lookAlikes: ["wisteria", "daphne"]},
{
latin: "Ulmus *", en: "Elm", de: "Ulme", fr: "Orme", es: "Olmo", pt: "Ulmeiro", parts: ["seeds", "youngLeaves"], months: [3, 5]},
{
latin: "Magnolia grandiflora", en: "Southern magnolia", de: "Immergrüne Magnolie", fr: "Magnolia à grandes fleurs", es: "Magnolio", pt: "Magnólia-branca", parts: ["petals"], months: [5, 7], cautions: ["spiceOnly"]},
{
latin: "Verbascum thapsus", en: "Mullein", de: "Königskerze", fr: "Bouillon-blanc, Molène", es: "Gordolobo", pt: "Verbasco", parts: ["flowers"], months: [6, 8], cautions: ["notSeeds"], lookAlikes: ["digitalis"]},
{
latin: "Moringa oleifera", en: "Moringa, Drumstick tree", de: "Moringa, Meerrettichbaum", fr: "Moringa", es: "Moringa", pt: "Moringa", parts: ["leaves", "pods"], cautions: ["notBark", "pregnancy"]},
]};
