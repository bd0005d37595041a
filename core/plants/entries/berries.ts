import type { PlantEntries } from "../plantEntry";

export const BERRIES: PlantEntries = {
blackberry: [
{
latin: "Rubus fruticosus, Rubus plicatus, Rubus ulmifolius, Rubus armeniacus, Rubus discolor, Rubus laciniatus", en: "Blackberry, Bramble, Himalayan blackberry", de: "Brombeere", fr: "Ronce, Mûre, Mûre sauvage", es: "Zarzamora, Mora, Zarza", pt: "Silva, Amora, Amora-silvestre", parts: ["fruit"], months: [7, 9], cautions: ["thorns"], lookAlikes: ["coriaria", "lantana"], inInventories: "crop"},
{
latin: "Rubus *", en: "Blackberry or raspberry, Blackberry, Bramble", de: "Brombeere oder Himbeere", fr: "Ronce ou framboisier", es: "Zarzamora o frambuesa", pt: "Silva ou framboesa", parts: ["fruit"], months: [6, 9], cautions: ["thorns"], lookAlikes: ["coriaria", "lantana"]},
{
latin: "Rubus allegheniensis", en: "Allegheny blackberry", de: "Alleghenybrombeere", fr: "Ronce des Alléghanys", es: "Zarzamora de los Allegheny", pt: "Silva-americana", parts: ["fruit"], months: [7, 9], cautions: ["thorns"], lookAlikes: ["lantana"], inInventories: "crop"},
{
latin: "Rubus ursinus", en: "Pacific blackberry, Trailing blackberry", de: "Kalifornische Brombeere", fr: "Ronce du Pacifique", es: "Zarzamora de California", pt: "Silva-da-califórnia", parts: ["fruit"], months: [7, 9], cautions: ["thorns"], lookAlikes: ["toxicodendron"], inInventories: "crop"},
{
latin: "Rubus caesius", en: "Dewberry", de: "Kratzbeere", fr: "Ronce bleue", es: "Zarza pajarera", pt: "Silva-azul", parts: ["fruit"], months: [7, 9], cautions: ["thorns"], lookAlikes: ["coriaria"], inInventories: "crop"},
{
latin: "Rubus flagellaris", en: "Northern dewberry", de: "Amerikanische Kratzbeere", fr: "Ronce à flagelles", es: "Zarza rastrera", pt: "Silva-rasteira", parts: ["fruit"], months: [7, 9], cautions: ["thorns"], lookAlikes: ["toxicodendron"], inInventories: "crop"},
{
latin: "Rubus loganobaccus", en: "Loganberry", de: "Loganbeere", fr: "Mûroise", es: "Mora de Logan", pt: "Amora-framboesa", parts: ["fruit"], months: [7, 8], cautions: ["thorns"], inInventories: "crop"},
],
raspberry: [
{
latin: "Rubus idaeus, Rubus strigosus", en: "Raspberry", de: "Himbeere", fr: "Framboisier, Framboise", es: "Frambueso, Frambuesa", pt: "Framboeseiro, Framboesa", parts: ["fruit"], months: [6, 8], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Rubus occidentalis", en: "Black raspberry, Blackcap", de: "Schwarze Himbeere", fr: "Framboisier noir", es: "Frambuesa negra", pt: "Framboesa-preta", parts: ["fruit"], months: [6, 7], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Rubus leucodermis", en: "Whitebark raspberry", de: "Oregonhimbeere", fr: "Framboisier à écorce blanche", es: "Frambuesa azul", pt: "Framboesa-azul", parts: ["fruit"], months: [6, 7], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Rubus phoenicolasius", en: "Wineberry", de: "Japanische Weinbeere", fr: "Framboisier du Japon", es: "Frambuesa japonesa", pt: "Framboesa-japonesa", parts: ["fruit"], months: [7, 8], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Rubus spectabilis", en: "Salmonberry", de: "Prachthimbeere", fr: "Ronce remarquable", es: "Baya salmón", pt: "Framboesa-salmão", parts: ["fruit"], months: [5, 7], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Rubus parviflorus", en: "Thimbleberry", de: "Nutkahimbeere", fr: "Ronce à petites fleurs", es: "Frambuesa de Nutka", pt: "Framboesa-dedal", parts: ["fruit"], months: [7, 8], inInventories: "crop"},
],
blueberry: [
{
latin: "Vaccinium *", en: "Blueberry or cranberry, Blueberry, Huckleberry", de: "Heidelbeere oder Preiselbeere, Heidelbeere, Blaubeere", fr: "Myrtille ou airelle, Myrtille, Bleuet", es: "Arándano", pt: "Mirtilo ou arando, Mirtilo", parts: ["fruit"], months: [7, 9], lookAlikes: ["atropa-belladonna", "paris-quadrifolia"]},
{
latin: "Vaccinium myrtillus", en: "Bilberry, Blaeberry, Whortleberry", de: "Heidelbeere, Blaubeere, Schwarzbeere", fr: "Myrtille, Brimbelle", es: "Arándano, Mirtilo", pt: "Mirtilo, Uva-do-monte", parts: ["fruit"], months: [7, 9], lookAlikes: ["atropa-belladonna", "paris-quadrifolia"], inInventories: "crop"},
{
latin: "Vaccinium corymbosum", en: "Blueberry, Highbush blueberry", de: "Kulturheidelbeere", fr: "Bleuet, Myrtille arbustive", es: "Arándano azul", pt: "Mirtilo-americano", parts: ["fruit"], months: [7, 9], lookAlikes: ["atropa-belladonna", "phytolacca"], inInventories: "crop"},
{
latin: "Vaccinium angustifolium", en: "Lowbush blueberry", de: "Niedrige Heidelbeere", fr: "Bleuet nain", es: "Arándano enano", pt: "Mirtilo-rasteiro", parts: ["fruit"], months: [7, 9], inInventories: "crop"},
{
latin: "Vaccinium virgatum, Vaccinium ashei", en: "Rabbiteye blueberry", de: "Kaninchenäugige Heidelbeere", fr: "Bleuet œil-de-lapin", es: "Arándano ojo de conejo", pt: "Mirtilo-olho-de-coelho", parts: ["fruit"], months: [7, 9], lookAlikes: ["phytolacca"], inInventories: "crop"},
{
latin: "Vaccinium ovatum", en: "Evergreen huckleberry", de: "Immergrüne Heidelbeere", fr: "Airelle à feuilles ovées", es: "Arándano de California", pt: "Mirtilo-da-califórnia", parts: ["fruit"], months: [7, 9], inInventories: "crop"},
{
latin: "Vaccinium membranaceum", en: "Mountain huckleberry", de: "Bergheidelbeere", fr: "Airelle à feuilles membraneuses", es: "Arándano de montaña", pt: "Mirtilo-da-montanha", parts: ["fruit"], months: [7, 9], inInventories: "crop"},
{
latin: "Gaylussacia baccata", en: "Black huckleberry", de: "Schwarze Buckelbeere", fr: "Gaylussaquier à fruits bacciformes", es: "Gaylussacia negra", pt: "Camarinha-americana", parts: ["fruit"], months: [7, 9], inInventories: "crop"},
],
elderberry: [
{
latin: "Sambucus nigra", en: "Elder, Elderberry, Elderflower, Black elder", de: "Schwarzer Holunder, Holunder, Holler, Fliederbeere, Holunderbeere, Holunderblüte", fr: "Sureau noir, Sureau", es: "Saúco, Sabuco", pt: "Sabugueiro", parts: ["fruit", "flowers"], months: [8, 9], cautions: ["elder"], lookAlikes: ["sambucus-ebulus", "sambucus-racemosa", "phytolacca", "cicuta"], inInventories: "crop"},
{
latin: "Sambucus canadensis, Sambucus nigra canadensis", en: "American elder", de: "Kanadischer Holunder", fr: "Sureau du Canada", es: "Saúco americano", pt: "Sabugueiro-do-canadá", parts: ["fruit", "flowers"], months: [8, 9], cautions: ["elder"], lookAlikes: ["cicuta", "phytolacca", "sambucus-racemosa"], inInventories: "crop"},
{
latin: "Sambucus cerulea, Sambucus caerulea, Sambucus mexicana", en: "Blue elder, Blue elderberry", de: "Blauer Holunder", fr: "Sureau bleu", es: "Saúco azul", pt: "Sabugueiro-azul", parts: ["fruit", "flowers"], months: [7, 9], cautions: ["elder"], lookAlikes: ["cicuta", "phytolacca", "sambucus-racemosa"], inInventories: "crop"},
{
latin: "Sambucus", en: "Elder, Elderberry", de: "Holunder", fr: "Sureau", es: "Saúco", pt: "Sabugueiro", parts: ["fruit", "flowers"], months: [8, 9], cautions: ["mixedGenus", "elder"], lookAlikes: ["sambucus-ebulus", "sambucus-racemosa", "phytolacca", "cicuta"]},
],
other: [
{
latin: "Amelanchier *", en: "Serviceberry, Juneberry, Shadbush", de: "Felsenbirne", fr: "Amélanchier", es: "Guillomo", pt: "Amelanqueiro", parts: ["fruit"], months: [6, 7], cautions: ["pips"], lookAlikes: ["rhamnus"], inInventories: "crop"},
{
latin: "Amelanchier lamarckii", en: "Snowy mespilus", de: "Kupferfelsenbirne", fr: "Amélanchier de Lamarck", es: "Guillomo nevado", pt: "Amelanqueiro-de-lamarck", parts: ["fruit"], months: [6, 7], cautions: ["pips"], lookAlikes: ["rhamnus"], inInventories: "crop"},
{
latin: "Amelanchier alnifolia", en: "Saskatoon, Saskatoon berry", de: "Erlenblättrige Felsenbirne", fr: "Amélanchier à feuilles d’aulne", es: "Guillomo de Saskatchewan", pt: "Amelanqueiro-de-saskatoon", parts: ["fruit"], months: [6, 7], cautions: ["pips"], lookAlikes: ["rhamnus"], inInventories: "crop"},
{
latin: "Crataegus *", en: "Hawthorn, Haw", de: "Weißdorn, Rotdorn", fr: "Aubépine, Cenelle", es: "Espino albar, Majuelo", pt: "Pilriteiro, Espinheiro", parts: ["fruit"], months: [9, 11], cautions: ["notSeeds", "heartMedicine", "thorns"], lookAlikes: ["cotoneaster", "ilex"], inInventories: "crop"},
{
latin: "Crataegus monogyna", en: "Common hawthorn, May tree", de: "Eingriffeliger Weißdorn", fr: "Aubépine monogyne", es: "Majuelo común", pt: "Pilriteiro-comum", parts: ["fruit", "youngLeaves"], months: [9, 11], cautions: ["notSeeds", "heartMedicine", "thorns"], lookAlikes: ["cotoneaster", "ilex", "bryonia"], inInventories: "crop"},
{
latin: "Sorbus aucuparia", en: "Rowan, Mountain ash", de: "Eberesche, Vogelbeere", fr: "Sorbier des oiseleurs", es: "Serbal de cazadores", pt: "Tramazeira", parts: ["fruit"], months: [8, 10], cautions: ["cookFirst", "pips"], lookAlikes: ["sambucus-racemosa", "cotoneaster"], inInventories: "crop"},
{
latin: "Sorbus aria, Aria edulis", en: "Whitebeam", de: "Mehlbeere", fr: "Alisier blanc", es: "Mostajo", pt: "Sorveira-branca", parts: ["fruit"], months: [9, 10], cautions: ["cookFirst", "pips"], inInventories: "crop"},
{
latin: "Sorbus intermedia, Scandosorbus intermedia", en: "Swedish whitebeam", de: "Schwedische Mehlbeere", fr: "Alisier de Suède", es: "Serbal sueco", pt: "Sorveira-da-suécia", parts: ["fruit"], months: [9, 10], cautions: ["cookFirst", "pips"], inInventories: "crop"},
{
latin: "Sorbus *", en: "Rowan or whitebeam", de: "Eberesche oder Mehlbeere", fr: "Sorbier ou alisier, Sorbier", es: "Serbal", pt: "Sorveira ou tramazeira", parts: ["fruit"], months: [8, 10], cautions: ["cookFirst", "pips"], lookAlikes: ["sambucus-racemosa", "cotoneaster"], inInventories: "crop"},
{
latin: "Cornus mas", en: "Cornelian cherry, Cornel", de: "Kornelkirsche, Dirndl, Herlitze", fr: "Cornouiller mâle, Cornouille", es: "Cornejo macho", pt: "Corniso", parts: ["fruit"], months: [8, 9], cautions: ["letSoften"], lookAlikes: ["lonicera", "daphne"], inInventories: "crop"},
{
latin: "Cornus kousa", en: "Kousa dogwood, Kousa", de: "Japanischer Blütenhartriegel", fr: "Cornouiller du Japon", es: "Cornejo japonés", pt: "Corniso-do-japão", parts: ["fruit"], months: [8, 10], cautions: ["notSkinOrSeeds"], lookAlikes: ["cornus-florida"]},
{
latin: "Rosa *", en: "Rose, Rose hip, Rosehip, Wild rose", de: "Rose, Hagebutte, Wildrose", fr: "Rosier, Cynorrhodon", es: "Rosal, Escaramujo", pt: "Roseira", parts: ["fruit", "petals"], months: [9, 12], cautions: ["roseHairs", "thorns"], lookAlikes: ["bryonia"]},
{
latin: "Rosa canina", en: "Dog rose", de: "Hundsrose, Heckenrose", fr: "Églantier", es: "Rosal silvestre", pt: "Roseira-brava", parts: ["fruit", "petals"], months: [9, 12], cautions: ["roseHairs", "thorns"], lookAlikes: ["bryonia"]},
{
latin: "Rosa rugosa", en: "Beach rose, Japanese rose", de: "Kartoffelrose, Apfelrose", fr: "Rosier rugueux", es: "Rosa japonesa", pt: "Roseira-rugosa", parts: ["fruit", "petals"], months: [8, 10], cautions: ["roseHairs", "thorns"]},
{
latin: "Vitis vinifera", en: "Grape, Grapevine", de: "Weintraube, Weinrebe, Traube", fr: "Vigne, Raisin", es: "Vid, Uva, Parra", pt: "Videira, Uva", parts: ["fruit", "youngLeaves"], months: [8, 10], lookAlikes: ["parthenocissus", "phytolacca"], inInventories: "crop"},
{
latin: "Vitis *", en: "Grape, Wild grape", de: "Weintraube, Wildrebe", fr: "Vigne, Raisin, Vigne sauvage", es: "Vid, Uva, Vid silvestre", pt: "Videira, Uva, Videira-brava", parts: ["fruit", "youngLeaves"], months: [8, 10], lookAlikes: ["menispermum", "parthenocissus", "phytolacca"]},
{
latin: "Vitis labrusca", en: "Fox grape, Concord grape", de: "Fuchsrebe, Erdbeertraube", fr: "Vigne américaine", es: "Uva chinche", pt: "Uva-americana, Morangueira", parts: ["fruit"], months: [8, 10], lookAlikes: ["menispermum", "parthenocissus"], inInventories: "crop"},
{
latin: "Vitis riparia", en: "Riverbank grape", de: "Uferrebe", fr: "Vigne des rivages", es: "Vid de ribera", pt: "Videira-das-margens", parts: ["fruit"], months: [8, 10], lookAlikes: ["menispermum", "parthenocissus"], inInventories: "crop"},
{
latin: "Vitis rotundifolia", en: "Muscadine, Scuppernong", de: "Muscadinerebe", fr: "Muscadine", es: "Uva muscadinia", pt: "Uva-muscadínia", parts: ["fruit"], months: [8, 10], lookAlikes: ["menispermum", "parthenocissus"], inInventories: "crop"},
{
latin: "Fragaria *", en: "Strawberry", de: "Erdbeere", fr: "Fraisier, Fraise", es: "Fresa, Frutilla", pt: "Morangueiro, Morango", parts: ["fruit"], months: [5, 7]},
{
latin: "Fragaria vesca", en: "Wild strawberry, Woodland strawberry", de: "Walderdbeere", fr: "Fraise des bois", es: "Fresa silvestre", pt: "Morango-silvestre", parts: ["fruit"], months: [6, 8]},
{
latin: "Ribes rubrum", en: "Redcurrant, Red currant, Whitecurrant", de: "Rote Johannisbeere", fr: "Groseillier rouge, Groseille", es: "Grosellero rojo, Grosella", pt: "Groselheira-vermelha, Groselha", parts: ["fruit"], months: [6, 8], lookAlikes: ["lonicera", "daphne"], inInventories: "crop"},
{
latin: "Ribes nigrum", en: "Blackcurrant, Black currant", de: "Schwarze Johannisbeere", fr: "Cassissier, Cassis", es: "Grosellero negro, Casis", pt: "Groselheira-preta, Groselha-preta", parts: ["fruit"], months: [7, 8], lookAlikes: ["ligustrum"], inInventories: "crop"},
{
latin: "Ribes uva-crispa, Ribes grossularia", en: "Gooseberry", de: "Stachelbeere", fr: "Groseillier à maquereau", es: "Grosellero espinoso, Uva espina", pt: "Groselheira-espinhosa, Uva-espim", parts: ["fruit"], months: [6, 8], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Ribes *", en: "Currant or gooseberry, Currant, Jostaberry", de: "Johannisbeere oder Stachelbeere, Johannisbeere, Ribisel, Jostabeere", fr: "Groseillier", es: "Grosellero", pt: "Groselheira", parts: ["fruit"], months: [6, 8], lookAlikes: ["lonicera", "daphne"]},
{
latin: "Vaccinium vitis-idaea", en: "Lingonberry, Cowberry", de: "Preiselbeere", fr: "Airelle rouge", es: "Arándano rojo", pt: "Arando-vermelho", parts: ["fruit"], months: [8, 10], lookAlikes: ["daphne", "convallaria-majalis"], inInventories: "crop"},
{
latin: "Vaccinium macrocarpon", en: "Cranberry", de: "Cranberry, Großfrüchtige Moosbeere", fr: "Canneberge", es: "Arándano rojo americano", pt: "Oxicoco-americano", parts: ["fruit"], months: [9, 11], inInventories: "crop"},
{
latin: "Vaccinium oxycoccos", en: "Small cranberry, Bog cranberry", de: "Moosbeere", fr: "Canneberge commune", es: "Arándano agrio", pt: "Oxicoco", parts: ["fruit"], months: [9, 11], inInventories: "crop"},
{
latin: "Rubus chamaemorus", en: "Cloudberry, Bakeapple", de: "Moltebeere", fr: "Plaquebière, Chicoutai", es: "Mora de los pantanos", pt: "Amora-ártica", parts: ["fruit"], months: [7, 8], cautions: ["protected"]},
{
latin: "Hippophae rhamnoides, Hippophae", en: "Sea buckthorn, Seaberry", de: "Sanddorn", fr: "Argousier", es: "Espino amarillo", pt: "Espinheiro-marítimo", parts: ["fruit"], months: [8, 10], cautions: ["thorns"], inInventories: "crop"},
{
latin: "Aronia *", en: "Aronia, Chokeberry", de: "Aronia, Apfelbeere", fr: "Aronia, Aronie", es: "Aronia", pt: "Arónia", parts: ["fruit"], months: [8, 9], lookAlikes: ["rhamnus", "ligustrum"], inInventories: "crop"},
{
latin: "Arbutus unedo", en: "Strawberry tree", de: "Erdbeerbaum", fr: "Arbousier, Arbouse", es: "Madroño", pt: "Medronheiro, Medronho", parts: ["fruit"], months: [10, 12], cautions: ["smallAmounts"], inInventories: "crop"},
{
latin: "Arbutus *", en: "Madrone, Madrona", de: "Erdbeerbaum", fr: "Arbousier", es: "Madroño", pt: "Medronheiro", parts: ["fruit"], months: [10, 12], cautions: ["smallAmounts"]},
{
latin: "Berberis aquifolium, Mahonia aquifolium, Mahonia", en: "Oregon grape, Mahonia", de: "Mahonie", fr: "Mahonia", es: "Mahonia, Uva de Oregón", pt: "Mahónia", parts: ["fruit"], months: [7, 9], cautions: ["onlyRipe", "restPoisonous", "pregnancy"]},
{
latin: "Berberis trifoliolata, Mahonia trifoliolata", en: "Agarita", de: "Dreiblättrige Mahonie", fr: "Mahonia trifolié", es: "Agarito", pt: "Agarita", parts: ["fruit"], months: [4, 6], cautions: ["onlyRipe", "restPoisonous", "pregnancy"]},
{
latin: "Berberis vulgaris", en: "Barberry", de: "Berberitze, Sauerdorn", fr: "Épine-vinette", es: "Agracejo", pt: "Bérberis", parts: ["fruit"], months: [9, 11], cautions: ["onlyRipe", "restPoisonous", "ornamentalKinds"], lookAlikes: ["cotoneaster"]},
{
latin: "Elaeagnus umbellata", en: "Autumn olive, Autumnberry", de: "Korallenölweide", fr: "Chalef en ombelle", es: "Eleagno japonés", pt: "Oliveira-de-outono", parts: ["fruit"], months: [9, 11], lookAlikes: ["lonicera"]},
{
latin: "Elaeagnus *", en: "Oleaster, Silverberry, Russian olive, Goumi", de: "Ölweide", fr: "Chalef, Olivier de Bohême", es: "Eleagno", pt: "Eleagno, Oliveira-do-paraíso", parts: ["fruit"], cautions: ["onlyRipe"], lookAlikes: ["lonicera"]},
{
latin: "Celtis *", en: "Hackberry, Nettle tree", de: "Zürgelbaum", fr: "Micocoulier", es: "Almez", pt: "Lódão", parts: ["fruit"], months: [9, 12], cautions: ["hardSeeds"], lookAlikes: ["rhamnus"]},
{
latin: "Lonicera caerulea", en: "Honeyberry, Haskap", de: "Maibeere, Haskap", fr: "Camérisier, Camerise", es: "Madreselva azul", pt: "Madressilva-azul", parts: ["fruit"], months: [5, 6], cautions: ["ornamentalKinds"], lookAlikes: ["lonicera"]},
{
latin: "Viburnum opulus", en: "Guelder rose", de: "Gewöhnlicher Schneeball", fr: "Viorne obier", es: "Mundillo", pt: "Noveleiro", parts: ["fruit"], months: [10, 12], cautions: ["cookFirst", "smallAmounts", "restPoisonous"], lookAlikes: ["lonicera", "sambucus-racemosa"]},
{
latin: "Viburnum trilobum", en: "Highbush cranberry", de: "Amerikanischer Schneeball", fr: "Viorne trilobée, Pimbina", es: "Viburno americano", pt: "Viburno-americano", parts: ["fruit"], months: [9, 12], cautions: ["cookFirst", "notSeeds"], lookAlikes: ["lonicera", "sambucus-racemosa"]},
{
latin: "Viburnum lentago", en: "Nannyberry", de: "Schafbeere", fr: "Viorne flexible", es: "Viburno dulce", pt: "Viburno-doce", parts: ["fruit"], months: [9, 11], cautions: ["onlyRipe", "notSeeds"], lookAlikes: ["rhamnus"]},
{
latin: "Gaultheria shallon", en: "Salal", de: "Shallonscheinbeere", fr: "Salal", es: "Salal", pt: "Salal", parts: ["fruit"], months: [7, 9]},
{
latin: "Gaultheria procumbens", en: "Wintergreen, Teaberry", de: "Niedere Scheinbeere", fr: "Thé des bois", es: "Gaulteria", pt: "Gaultéria", parts: ["fruit"], months: [9, 3], cautions: ["aspirin"]},
{
latin: "Callicarpa americana", en: "American beautyberry", de: "Amerikanische Schönfrucht", fr: "Callicarpe d’Amérique", es: "Calicarpa americana", pt: "Calicarpa-americana", parts: ["fruit"], months: [8, 10], cautions: ["cookFirst", "smallAmounts"], lookAlikes: ["phytolacca", "symphoricarpos"]},
{
latin: "Heteromeles arbutifolia", en: "Toyon", de: "Toyon", fr: "Toyon", es: "Toyón", pt: "Toyon", parts: ["fruit"], months: [11, 1], cautions: ["onlyRipe", "cookFirst", "cyanide"], lookAlikes: ["ilex", "cotoneaster", "nandina"]},
{
latin: "Myrtus communis", en: "Myrtle", de: "Myrte", fr: "Myrte", es: "Mirto, Arrayán", pt: "Murta", parts: ["fruit", "leaves"], months: [11, 1], cautions: ["smallAmounts"], lookAlikes: ["ligustrum", "buxus"]},
{
latin: "Lycium barbarum", en: "Goji, Wolfberry", de: "Goji, Bocksdorn", fr: "Lyciet, Goji", es: "Goji", pt: "Goji", parts: ["fruit"], months: [8, 10], cautions: ["onlyRipe", "bloodThinners"], lookAlikes: ["solanum-dulcamara"]},
{
latin: "Empetrum nigrum", en: "Crowberry", de: "Krähenbeere", fr: "Camarine noire", es: "Camarina negra", pt: "Camarinha-negra", parts: ["fruit"], months: [8, 10], cautions: ["smallAmounts"]},
{
latin: "Juniperus communis", en: "Common juniper, Juniper", de: "Gemeiner Wacholder, Wacholder", fr: "Genévrier commun, Genévrier, Genièvre", es: "Enebro común, Enebro", pt: "Zimbro-comum, Zimbro", parts: ["fruit"], months: [9, 11], cautions: ["spiceOnly", "pregnancy", "kidneys"], lookAlikes: ["juniperus-sabina", "taxus"]},
{
latin: "Physalis peruviana", en: "Cape gooseberry, Goldenberry", de: "Kapstachelbeere, Andenbeere", fr: "Coqueret du Pérou", es: "Uchuva, Aguaymanto", pt: "Fisális", parts: ["fruit"], months: [8, 10], cautions: ["onlyRipe", "restPoisonous"], lookAlikes: ["solanum-nigrum"]},
{
latin: "Solanum lycopersicum, Lycopersicon esculentum", en: "Tomato", de: "Tomate, Paradeiser", fr: "Tomate", es: "Tomate, Jitomate", pt: "Tomateiro, Tomate", parts: ["fruit"], months: [7, 10], cautions: ["leavesPoisonous"], lookAlikes: ["solanum-dulcamara", "solanum-nigrum"]},
]};
