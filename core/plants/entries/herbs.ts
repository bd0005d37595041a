import type { PlantEntries } from "../plantEntry";

export const HERBS: PlantEntries = {
herb: [
{
latin: "Salvia rosmarinus, Rosmarinus officinalis, Rosmarinus", en: "Rosemary", de: "Rosmarin", fr: "Romarin", es: "Romero", pt: "Alecrim", parts: ["leaves", "flowers"], months: [1, 12], cautions: ["spiceOnly"], lookAlikes: ["taxus"], inInventories: "crop"},
{
latin: "Laurus nobilis", en: "Bay, Bay laurel, Bay leaf, Laurel", de: "Lorbeer, Echter Lorbeer", fr: "Laurier-sauce, Laurier noble, Laurier", es: "Laurel, Laurel común", pt: "Loureiro, Louro", parts: ["leaves"], months: [1, 12], cautions: ["onlyLeaves"], lookAlikes: ["prunus-laurocerasus", "nerium", "daphne", "kalmia"], inInventories: "crop"},
{
latin: "Umbellularia californica", en: "California bay", de: "Kalifornischer Lorbeer", fr: "Laurier de Californie", es: "Laurel de California", pt: "Loureiro-da-califórnia", parts: ["leaves"], months: [1, 12], cautions: ["spiceOnly", "headache"], lookAlikes: ["prunus-laurocerasus", "nerium"]},
{
latin: "Backhousia citriodora", en: "Lemon myrtle", de: "Zitronenmyrte", fr: "Myrte citronné", es: "Mirto limón", pt: "Murta-limão", parts: ["leaves"], months: [1, 12], cautions: ["spiceOnly"], inInventories: "crop"},
{
latin: "Lavandula *", en: "Lavender", de: "Lavendel", fr: "Lavande", es: "Lavanda, Espliego", pt: "Alfazema, Lavanda", parts: ["flowers"], months: [6, 8], cautions: ["spiceOnly"]},
{
latin: "Mentha, Mentha spicata, Mentha piperita, Mentha aquatica, Mentha suaveolens, Mentha arvensis, Mentha longifolia", en: "Mint, Peppermint, Spearmint, Water mint", de: "Minze, Pfefferminze, Wasserminze", fr: "Menthe", es: "Menta, Hierbabuena", pt: "Hortelã", parts: ["leaves"], months: [5, 10], cautions: ["mixedGenus"], lookAlikes: ["mentha-pulegium"]},
{
latin: "Thymus *", en: "Thyme, Wild thyme", de: "Thymian, Quendel", fr: "Thym, Serpolet", es: "Tomillo", pt: "Tomilho", parts: ["leaves", "flowers"], months: [4, 10], cautions: ["spiceOnly"]},
{
latin: "Origanum vulgare", en: "Oregano, Wild marjoram", de: "Oregano, Dost", fr: "Origan", es: "Orégano", pt: "Orégão, Orégano", parts: ["leaves", "flowers"], months: [6, 9]},
{
latin: "Salvia officinalis", en: "Sage", de: "Salbei, Echter Salbei", fr: "Sauge, Sauge officinale", es: "Salvia, Salvia común", pt: "Salva, Sálvia", parts: ["leaves"], months: [4, 10], cautions: ["thujone"]},
{
latin: "Salvia, Salvia mellifera, Salvia apiana", en: "Sage, Black sage, White sage", de: "Salbei", fr: "Sauge", es: "Salvia", pt: "Salva", parts: ["leaves"], months: [4, 10], cautions: ["mixedGenus", "thujone"], lookAlikes: ["digitalis"]},
{
latin: "Melissa officinalis", en: "Lemon balm", de: "Zitronenmelisse, Melisse", fr: "Mélisse", es: "Melisa, Toronjil", pt: "Erva-cidreira", parts: ["leaves"], months: [5, 9]},
{
latin: "Ocimum basilicum", en: "Basil", de: "Basilikum", fr: "Basilic", es: "Albahaca", pt: "Manjericão", parts: ["leaves"], months: [6, 9]},
{
latin: "Aloysia citrodora, Aloysia triphylla", en: "Lemon verbena", de: "Zitronenverbene", fr: "Verveine citronnelle", es: "Hierba luisa, Cedrón", pt: "Lúcia-lima", parts: ["leaves"], months: [6, 9]},
{
latin: "Nepeta cataria", en: "Catnip, Catmint", de: "Katzenminze", fr: "Cataire", es: "Hierba gatera", pt: "Erva-gateira", parts: ["leaves"], months: [6, 9], cautions: ["pregnancy", "notChildren"]},
{
latin: "Foeniculum vulgare, Foeniculum", en: "Fennel, Wild fennel", de: "Fenchel", fr: "Fenouil", es: "Hinojo", pt: "Funcho", parts: ["leaves", "seeds"], months: [4, 10], cautions: ["carrotFamily", "sapBurns"], lookAlikes: ["conium-maculatum", "ferula-communis", "oenanthe"]},
{
latin: "Petroselinum crispum", en: "Parsley", de: "Petersilie", fr: "Persil", es: "Perejil", pt: "Salsa", parts: ["leaves"], months: [4, 10], cautions: ["carrotFamily"], lookAlikes: ["aethusa-cynapium", "conium-maculatum"]},
{
latin: "Anethum graveolens", en: "Dill", de: "Dill", fr: "Aneth", es: "Eneldo", pt: "Endro, Aneto", parts: ["leaves", "seeds"], months: [6, 9], cautions: ["carrotFamily"], lookAlikes: ["conium-maculatum"]},
{
latin: "Allium schoenoprasum", en: "Chives", de: "Schnittlauch", fr: "Ciboulette", es: "Cebollino", pt: "Cebolinho", parts: ["leaves", "flowers"], months: [3, 10], cautions: ["garlicSmell"], lookAlikes: ["toxicoscordion", "narcissus"]},
{
latin: "Achillea millefolium", en: "Yarrow", de: "Schafgarbe", fr: "Achillée millefeuille", es: "Milenrama", pt: "Milefólio", parts: ["youngLeaves", "flowers"], months: [4, 9], cautions: ["daisyAllergy", "pregnancy"], lookAlikes: ["conium-maculatum", "cicuta"]},
{
latin: "Matricaria chamomilla, Matricaria recutita", en: "Chamomile", de: "Kamille", fr: "Camomille", es: "Manzanilla", pt: "Camomila", parts: ["flowers"], months: [5, 8], cautions: ["daisyAllergy"]},
{
latin: "Matricaria discoidea", en: "Pineappleweed, Pineapple weed", de: "Strahlenlose Kamille", fr: "Matricaire odorante", es: "Manzanilla suave", pt: "Camomila-sem-raios", parts: ["flowers"], months: [5, 9], cautions: ["daisyAllergy"]},
{
latin: "Artemisia vulgaris", en: "Mugwort", de: "Beifuß", fr: "Armoise commune", es: "Artemisa", pt: "Artemísia", parts: ["youngLeaves", "buds"], months: [5, 8], cautions: ["thujone", "daisyAllergy"], lookAlikes: ["aconitum"]},
{
latin: "Marrubium vulgare", en: "Horehound", de: "Andorn", fr: "Marrube", es: "Marrubio", pt: "Marroio", parts: ["leaves"], months: [5, 9], cautions: ["spiceOnly", "pregnancy", "heartMedicine"]},
{
latin: "Glechoma hederacea", en: "Ground ivy, Creeping Charlie", de: "Gundermann, Gundelrebe", fr: "Lierre terrestre", es: "Hiedra terrestre", pt: "Hera-terrestre", parts: ["youngLeaves"], months: [3, 6], cautions: ["spiceOnly", "pregnancy"]},
{
latin: "Galium odoratum", en: "Sweet woodruff, Woodruff", de: "Waldmeister", fr: "Aspérule odorante", es: "Asperilla", pt: "Aspérula", parts: ["leaves"], months: [4, 5], cautions: ["spiceOnly", "bloodThinners", "mould"]},
{
latin: "Filipendula ulmaria", en: "Meadowsweet", de: "Mädesüß", fr: "Reine-des-prés", es: "Ulmaria", pt: "Ulmária", parts: ["flowers"], months: [6, 8], cautions: ["aspirin", "mould"], lookAlikes: ["oenanthe", "cicuta"]},
{
latin: "Tilia *", en: "Linden, Lime, Lime blossom, Basswood", de: "Linde, Lindenblüte", fr: "Tilleul", es: "Tilo, Tila", pt: "Tília", parts: ["flowers", "youngLeaves"], months: [6, 7], cautions: ["freshFlowers"]},
{
latin: "Solidago, Solidago canadensis, Solidago virgaurea, Solidago odora", en: "Goldenrod", de: "Goldrute", fr: "Verge d’or", es: "Vara de oro", pt: "Vara-de-ouro", parts: ["flowers", "youngLeaves"], months: [7, 10], cautions: ["daisyAllergy", "kidneys"], lookAlikes: ["jacobaea"]},
{
latin: "Monarda *", en: "Bee balm, Wild bergamot", de: "Indianernessel, Goldmelisse", fr: "Monarde", es: "Monarda", pt: "Monarda", parts: ["leaves", "flowers"], months: [6, 9], cautions: ["spiceOnly", "pregnancy"]},
{
latin: "Lindera benzoin", en: "Spicebush", de: "Fieberstrauch", fr: "Benjoin odoriférant", es: "Arbusto de las especias", pt: "Benjoeiro-americano", parts: ["fruit", "leaves"], months: [8, 10], cautions: ["spiceOnly"], lookAlikes: ["lonicera", "ilex"]},
{
latin: "Sassafras albidum", en: "Sassafras", de: "Sassafras", fr: "Sassafras", es: "Sasafrás", pt: "Sassafrás", parts: ["youngLeaves"], months: [4, 8], cautions: ["safrole"]},
{
latin: "Rhus typhina, Rhus hirta", en: "Staghorn sumac, Sumac", de: "Essigbaum", fr: "Sumac vinaigrier, Vinaigrier", es: "Zumaque de Virginia", pt: "Sumagre-da-virgínia", parts: ["fruit"], months: [7, 10], cautions: ["sumac", "ivyAllergy", "nutAllergy"], lookAlikes: ["toxicodendron"]},
{
latin: "Rhus, Rhus glabra, Rhus aromatica, Rhus trilobata, Rhus ovata, Rhus copallinum, Rhus coriaria", en: "Sumac", de: "Sumach", fr: "Sumac", es: "Zumaque", pt: "Sumagre", parts: ["fruit"], months: [7, 10], cautions: ["sumac", "ivyAllergy", "nutAllergy"], lookAlikes: ["toxicodendron"]},
{
latin: "Capparis spinosa", en: "Caper", de: "Kaper, Kapernstrauch", fr: "Câprier, Câpre", es: "Alcaparra", pt: "Alcaparra", parts: ["buds"], months: [5, 8], cautions: ["cure"]},
{
latin: "Armoracia rusticana", en: "Horseradish", de: "Meerrettich, Kren", fr: "Raifort", es: "Rábano picante", pt: "Raiz-forte", parts: ["roots"], months: [9, 3], cautions: ["spiceOnly", "digging"], lookAlikes: ["aconitum", "digitalis", "phytolacca"]},
{
latin: "Picea *", en: "Spruce, Spruce tip", de: "Fichte, Fichtenspitze, Maiwipfel", fr: "Épicéa", es: "Pícea", pt: "Pícea", parts: ["needles"], months: [4, 5], cautions: ["pregnancy"], lookAlikes: ["taxus"]},
{
latin: "Abies *", en: "Fir", de: "Tanne", fr: "Sapin", es: "Abeto", pt: "Abeto", parts: ["needles"], months: [4, 5], cautions: ["pregnancy"], lookAlikes: ["taxus"]},
{
latin: "Pinus, Pinus strobus, Pinus sylvestris, Pinus resinosa, Pinus nigra, Pinus mugo, Pinus cembra", en: "Pine, White pine, Scots pine", de: "Kiefer, Föhre, Latsche, Zirbe", fr: "Pin", es: "Pino", pt: "Pinheiro", parts: ["needles"], months: [4, 6], cautions: ["mixedGenus", "pregnancy"], lookAlikes: ["taxus"]},
{
latin: "Pseudotsuga menziesii", en: "Douglas fir", de: "Douglasie", fr: "Douglas", es: "Abeto de Douglas", pt: "Abeto-de-douglas", parts: ["needles"], months: [4, 6], cautions: ["pregnancy"], lookAlikes: ["taxus"]},
{
latin: "Tsuga canadensis", en: "Eastern hemlock tree, Eastern hemlock", de: "Hemlocktanne", fr: "Pruche du Canada", es: "Tsuga del Canadá", pt: "Tsuga-do-canadá", parts: ["needles"], months: [4, 6], cautions: ["pregnancy"], lookAlikes: ["taxus"]},
],
other: [
{
latin: "Acer saccharum", en: "Sugar maple", de: "Zuckerahorn", fr: "Érable à sucre", es: "Arce azucarero", pt: "Bordo-açucareiro", parts: ["sap"], months: [2, 4], cautions: ["tapping"]},
{
latin: "Acer, Acer rubrum, Acer negundo, Acer macrophyllum, Acer platanoides, Acer saccharinum, Acer nigrum", en: "Maple", de: "Ahorn", fr: "Érable", es: "Arce", pt: "Bordo, Ácer", parts: ["sap"], months: [2, 4], cautions: ["tapping", "mapleSeeds"]},
{
latin: "Betula *", en: "Birch", de: "Birke", fr: "Bouleau", es: "Abedul", pt: "Bétula, Vidoeiro", parts: ["sap", "youngLeaves"], months: [3, 4], cautions: ["tapping", "allergy"]},
]};
