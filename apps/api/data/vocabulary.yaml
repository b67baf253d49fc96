# The trade's words for what the catalog and the listings sell. `term` is wording found in French
# names; `synonyms` are what buyers type for it: slang, English, Arabic, and Darija in both scripts.
# This list is model-labelled, and no native reader has checked it.

# Cooking
- term: four
  synonyms:
    [
      oven,
      fourn,
      فرن,
      أفران,
      فران,
      فرارن,
      فورنو,
      ferran,
      feran,
      farran,
      faran,
      ferrane,
      frarn,
      forn,
      forno,
    ]
- term: four mixte
  synonyms:
    [
      combi,
      four combi,
      four combiné,
      four vapeur,
      four à vapeur,
      combi oven,
      combi steamer,
      steam oven,
      فرن مختلط,
      فرن كومبي,
      فرن بخار,
      فرن بالبخار,
      فران البخار,
      فور ميكست,
      ferran bokhar,
    ]
- term: four à convection
  synonyms:
    [
      four ventilé,
      four à air pulsé,
      four à chaleur tournante,
      four pâtissier,
      four à pâtisserie,
      four à viennoiserie,
      convection oven,
      فرن حراري,
      فرن هوائي,
      فرن بمروحة,
      فرن حلويات,
      فران الحلوى,
      ferran halwa,
      ferran 7alwa,
    ]
- term: four à pizza
  synonyms: [four pizzeria, pizza oven, فرن بيتزا, فران بيتزا, ferran pizza, ferran lpizza]
- term: four à sole
  synonyms:
    [
      four à pain,
      four de boulangerie,
      four boulanger,
      four à étages,
      deck oven,
      bakery oven,
      bread oven,
      فرن خبز,
      فرن مخبزة,
      فران الخبز,
      ferran khobz,
      ferran lkhobz,
      ferran 5obz,
    ]
- term: micro-ondes
  synonyms:
    [
      microonde,
      four micro-ondes,
      microwave,
      ميكروويف,
      مايكروويف,
      ميكرويف,
      ميكرووند,
      ميكروند,
      mikrond,
      mikro,
    ]
- term: fourneau
  synonyms:
    [
      piano,
      piano de cuisson,
      cuisinière,
      gazinière,
      feux vifs,
      range,
      gas range,
      stove,
      cooker,
      موقد,
      مواقد,
      طباخ,
      طباخة,
      بوتاغاز,
      بوتاجاز,
      بوطاكاز,
      كوزينيير,
      بيانو,
      فورنو غاز,
      kouzinyir,
      boutagaz,
    ]
- term: plaque à induction
  synonyms:
    [
      plaque de cuisson,
      plaque électrique,
      réchaud électrique,
      induction hob,
      induction cooker,
      hob,
      موقد كهربائي,
      موقد حث,
      صفيحة كهربائية,
      بلاكة ضو,
      plaka do,
    ]
- term: réchaud
  synonyms:
    [
      trépied,
      tripate,
      feu bas,
      brûleur à marmite,
      stockpot burner,
      stockpot stove,
      ريشو,
      كانون,
      موقد أرضي,
      richo,
      kanoun,
      kanon,
    ]
- term: friteuse
  synonyms:
    [
      bassine à friture,
      machine à frites,
      fryer,
      deep fryer,
      frier,
      مقلاة,
      مقالي,
      قلاية,
      قلايات,
      مقلاية,
      مقلة,
      فريتوز,
      فريتوزة,
      ماكينة الفريت,
      ma9la,
      maqla,
      makla,
      mqla,
      m9la,
      9ellaya,
      9alaya,
      qellaya,
      fritouz,
      fritoza,
      makina frit,
    ]
- term: plancha
  synonyms:
    [
      plaque à snacker,
      plaque snack,
      plaque à griller,
      snackeuse,
      griddle,
      flat top,
      بلانشا,
      بلانشة,
      صاج,
      صفيحة شواء,
      بلاكة,
      plansha,
      blancha,
      plaka,
    ]
- term: grill
  synonyms:
    [gril, grillade, شواية, شوايات, مشواة, chouaya, chowaya, chewaya, chawaya, chwaya, shawaya]
- term: grill à charbon
  synonyms:
    [
      barbecue,
      bbq,
      brasero,
      grill à brochettes,
      charcoal grill,
      شواية فحم,
      شواية الفاخر,
      مجمر,
      مجامر,
      منقل,
      mejmar,
      majmar,
      mjmar,
      chouaya fakher,
    ]
- term: grill panini
  synonyms:
    [
      presse à panini,
      appareil à panini,
      machine à panini,
      paninière,
      toaster,
      grill contact,
      machine à tacos,
      appareil à croque,
      panini press,
      sandwich press,
      contact grill,
      بانيني,
      آلة بانيني,
      محمصة ساندويتش,
      ماكينة طاكوس,
      makina panini,
      makina tacos,
    ]
- term: chawarma
  synonyms:
    [
      shawarma,
      chaouarma,
      chwarma,
      shwarma,
      kebab,
      döner,
      gyros,
      machine à chawarma,
      machine à kebab,
      شاورما,
      شوارما,
      شورما,
      ماكينة شاورما,
      كباب,
      makina chawarma,
    ]
- term: rôtissoire
  synonyms:
    [
      rôtisserie,
      tournebroche,
      machine à poulet,
      four à poulet,
      chicken grill,
      شواية دجاج,
      ماكينة دجاج,
      آلة شواء الدجاج,
      روتيسوار,
      chouaya djaj,
      makina djaj,
    ]
- term: salamandre
  synonyms: [gratineur, gratineuse, salamander, broiler, سلمندر, سالامندر, سلمندرا]
- term: crêpière
  synonyms:
    [
      machine à crêpes,
      appareil à crêpes,
      billig,
      galettière,
      crepe maker,
      آلة كريب,
      ماكينة كريب,
      كريبيير,
      مقلة البغرير,
      makina crepe,
      makina baghrir,
    ]
- term: bain-marie
  synonyms:
    [
      chauffe-sauce,
      maintien au chaud,
      food warmer,
      حمام مائي,
      حمام ماري,
      بان ماري,
      سخان طعام,
      banmari,
    ]
- term: hotte
  synonyms:
    [
      extracteur,
      extraction,
      hotte aspirante,
      aspirateur de fumée,
      extractor hood,
      kitchen hood,
      exhaust hood,
      شفاط,
      شفاطات,
      شفاطة,
      مدخنة,
      لاهوط,
      هوت,
      chaffat,
      chefat,
      lahot,
    ]

# Bakery and preparation
- term: pétrin
  synonyms:
    [
      pétrisseur,
      pétrisseuse,
      malaxeur,
      machine à pâte,
      machine à pétrir,
      dough mixer,
      spiral mixer,
      kneader,
      عجانة,
      عجانات,
      عجان,
      معجنة,
      ماكينة العجين,
      آلة العجن,
      بيتران,
      3ajana,
      3ajjana,
      3ejjana,
      3jana,
      ajana,
      ajjana,
      aajana,
      makina 3jin,
      makina l3jina,
    ]
- term: batteur
  synonyms:
    [
      robot pâtissier,
      batteur planétaire,
      fouet électrique,
      planetary mixer,
      stand mixer,
      خفاقة,
      خفاقات,
      خفاق,
      مضرب كهربائي,
      طراب,
      طرابة,
      باتور,
      terrab,
      tarrab,
      bator,
    ]
- term: laminoir
  synonyms:
    [
      abaisseuse,
      machine à feuilletage,
      dough sheeter,
      sheeter,
      dough roller,
      فرادة,
      فرادة عجين,
      رقاقة العجين,
      آلة التوريق,
      لامينوار,
      laminwar,
    ]
- term: hachoir
  synonyms:
    [
      hache-viande,
      machine à kefta,
      machine à viande hachée,
      mincer,
      meat mincer,
      meat grinder,
      مفرمة,
      مفارم,
      فرامة,
      طحانة اللحم,
      ماكينة الكفتة,
      هاشوار,
      makina kefta,
      ta7ana kefta,
      hachwar,
    ]
- term: trancheuse
  synonyms:
    [
      trancheur,
      coupe-jambon,
      machine à charcuterie,
      slicer,
      meat slicer,
      قطاعة لحم,
      قطاعة شرائح,
      آلة تشريح,
      ماكينة الكاشير,
      makina kachir,
    ]
- term: coupe-légumes
  synonyms:
    [
      éminceur,
      râpe électrique,
      robot de cuisine,
      coupe-frites,
      vegetable cutter,
      food processor,
      قطاعة خضر,
      قطاعة خضار,
      مبشرة,
      حكاكة,
      ماكينة الخضرة,
      9ta3a khodra,
      makina khodra,
      7akaka,
    ]
- term: mixeur plongeant
  synonyms:
    [
      girafe,
      bras mixeur,
      pied mixeur,
      mixeur à soupe,
      stick blender,
      hand blender,
      immersion blender,
      خلاط يدوي,
      خلاط غاطس,
      ميكسور,
      mixor,
    ]
- term: sous vide
  synonyms:
    [
      emballeuse,
      scelleuse,
      thermoscelleuse,
      vacuum,
      vacuum sealer,
      vacuum packer,
      تفريغ الهواء,
      آلة تغليف,
      فاكيوم,
      سوفيد,
      souvid,
    ]
- term: balance
  synonyms:
    [
      pèse-aliments,
      bascule,
      pesée,
      scale,
      weighing scale,
      ميزان,
      موازين,
      ميازن,
      mizan,
      mizane,
      lmizan,
    ]
- term: marmite
  synonyms:
    [
      faitout,
      casserole,
      cocotte,
      braisière,
      stockpot,
      pot,
      طنجرة,
      طناجر,
      قدر,
      قدور,
      كاميلة,
      مرميطة,
      كوكوت,
      tanjra,
      tenjra,
      tnajer,
      gamila,
      marmita,
    ]
- term: couscoussier
  synonyms:
    [
      couscoussière,
      keskes,
      cuit-vapeur,
      couscous steamer,
      كسكاس,
      كساكس,
      برمة,
      كسكاسة,
      kaskas,
      keskas,
      ksks,
      borma,
      berma,
    ]
- term: bac gastronorme
  synonyms:
    [
      bac gastro,
      bac gn,
      bac inox,
      gastronorm,
      gn pan,
      hotel pan,
      حوض غاسترونورم,
      باك,
      وعاء إينوكس,
      bak,
    ]

# Refrigeration
- term: armoire réfrigérée
  synonyms:
    [
      frigo,
      frigidaire,
      réfrigérateur,
      armoire froide,
      armoire positive,
      armoire frigorifique,
      fridge,
      refrigerator,
      upright fridge,
      chiller,
      ثلاجة,
      ثلاجات,
      تلاجة,
      تلاجات,
      تلايج,
      فريكو,
      فريجيدير,
      مبرد,
      tellaja,
      tallaja,
      talaja,
      telaja,
      tlaja,
      tllaja,
      thalaja,
      thallaja,
      tellajat,
      frijidir,
      friko,
    ]
- term: armoire réfrigérée vitrée
  synonyms:
    [
      frigo vitré,
      frigo vitrine,
      frigo à boissons,
      vitrine à boissons,
      armoire à boissons,
      réfrigérateur vitré,
      display fridge,
      drinks fridge,
      glass door fridge,
      ثلاجة عرض,
      ثلاجة مشروبات,
      ثلاجة زجاجية,
      تلاجة المونادا,
      tellaja monada,
      tellaja jaj,
    ]
- term: table réfrigérée
  synonyms:
    [
      tour réfrigéré,
      desserte réfrigérée,
      meuble réfrigéré,
      comptoir réfrigéré,
      table froide,
      frigo table,
      saladette,
      counter fridge,
      prep fridge,
      طاولة مبردة,
      طاولة تبريد,
      ثلاجة أفقية,
      طبلة تلاجة,
      tabla tellaja,
    ]
- term: tour à pizza
  synonyms:
    [
      table à pizza,
      meuble à pizza,
      comptoir à pizza,
      table pizzaiolo,
      frigo pizza,
      pizza counter,
      pizza prep table,
      طاولة بيتزا,
      ثلاجة بيتزا,
      طبلة بيتزا,
      tabla pizza,
    ]
- term: vitrine
  synonyms:
    [
      présentoir,
      comptoir vitré,
      display,
      showcase,
      display case,
      واجهة عرض,
      واجهات,
      فترينة,
      فيترينة,
      فيترينا,
      فترينات,
      vitrina,
      fitrina,
    ]
- term: vitrine à pâtisserie
  synonyms:
    [
      vitrine réfrigérée,
      vitrine à gâteaux,
      vitrine pâtissière,
      cake display,
      pastry display,
      ثلاجة حلويات,
      فترينة حلويات,
      فيترينة الحلوى,
      vitrina halwa,
      vitrina 7alwa,
    ]
- term: vitrine à glaces
  synonyms:
    [
      vitrine glacier,
      vitrine à crème glacée,
      bac à glaces,
      gelato,
      ice cream display,
      ice cream freezer,
      ثلاجة مثلجات,
      ثلاجة آيس كريم,
      آيس كريم,
      لاكلاص,
      بوظة,
      laglas,
      vitrina laglace,
    ]
- term: arrière-bar
  synonyms:
    [
      frigo de bar,
      frigo bar,
      minibar,
      refroidisseur de bouteilles,
      back bar,
      bottle cooler,
      bar fridge,
      ثلاجة بار,
      مبرد قنينات,
      تلاجة الكونطوار,
    ]
- term: congélateur
  synonyms:
    [
      congélo,
      surgélateur,
      conservateur,
      freezer,
      deep freezer,
      مجمد,
      مجمدات,
      مجمدة,
      فريزر,
      كونجيلاتور,
      كونجلاتور,
      كونجيلاطور,
      konjilator,
      congilator,
      konjelateur,
      frizer,
    ]
- term: congélateur armoire
  synonyms:
    [
      armoire négative,
      armoire de congélation,
      congélateur vertical,
      frigo négatif,
      upright freezer,
      مجمد عمودي,
      فريزر عمودي,
    ]
- term: congélateur coffre
  synonyms:
    [
      bahut,
      congélateur bahut,
      congélateur horizontal,
      chest freezer,
      مجمد أفقي,
      فريزر صندوق,
      فريزر أفقي,
    ]
- term: machine à glaçons
  synonyms:
    [
      machine à glace,
      fabrique de glace,
      glaçonnière,
      ice maker,
      ice machine,
      آلة الثلج,
      صانعة ثلج,
      ماكينة ثلج,
      ماكينة التلج,
      مكعبات الثلج,
      ثلج,
      تلج,
      كلاصون,
      makina telj,
      makina talj,
      makina glaçon,
      telj,
      talj,
      glason,
    ]
- term: cellule de refroidissement
  synonyms:
    [
      refroidisseur rapide,
      cellule de surgélation,
      refroidissement rapide,
      blast chiller,
      blast freezer,
      shock freezer,
      تبريد سريع,
      مبرد سريع,
      تجميد سريع,
    ]
- term: chambre froide
  synonyms:
    [
      chambre frigorifique,
      chambre de congélation,
      cold room,
      walk-in,
      walk-in cooler,
      غرفة تبريد,
      غرف تبريد,
      غرفة باردة,
      بيت التبريد,
      شامبر فرواد,
      bit tebrid,
    ]

# Coffee and bar
- term: machine à café
  synonyms:
    [
      machine espresso,
      machine expresso,
      expresso,
      percolateur,
      perco,
      presse à café,
      coffee machine,
      espresso machine,
      coffee maker,
      آلة قهوة,
      آلات القهوة,
      ماكينة قهوة,
      مكينة قهوة,
      ماكينات القهوة,
      ماكينة ديال القهوة,
      عصارة القهوة,
      إسبريسو,
      اكسبريسو,
      بريسة,
      makina 9ahwa,
      makina qahwa,
      makina kahwa,
      makina 9hwa,
      makina l9ahwa,
      makina dyal 9ahwa,
      makinat 9ahwa,
      machina 9ahwa,
      3essara 9ahwa,
      brissa,
      prissa,
    ]
- term: moulin à café
  synonyms:
    [
      moulin,
      broyeur à café,
      moulin doseur,
      grinder,
      coffee grinder,
      مطحنة,
      مطاحن,
      طاحونة,
      طحانة,
      رحى,
      مطحنة قهوة,
      طحانة القهوة,
      رحاية,
      ta7ouna,
      tahouna,
      ta7ona,
      ta7ana,
      tahana,
      te77ana,
      mat7ana,
      r7a,
      re7aya,
      ta7ouna 9ahwa,
    ]
- term: cafetière
  synonyms:
    [
      café filtre,
      machine à café filtre,
      filter coffee,
      drip coffee,
      coffee brewer,
      قهوة مقطرة,
      قهوة أمريكية,
      كافيتيير,
      kafitira,
    ]
- term: chauffe-eau
  synonyms:
    [
      bouilloire,
      samovar,
      distributeur d’eau chaude,
      chaudière à thé,
      water boiler,
      kettle,
      tea urn,
      غلاية,
      غلايات,
      سخان ماء,
      بقراج,
      مقراج,
      بابور,
      غلاي,
      ghellaya,
      ghalaya,
      bo9raj,
      boqraj,
      me9raj,
      mokraj,
      babor,
    ]
- term: presse-oranges
  synonyms:
    [
      presse-agrumes,
      machine à jus,
      machine à jus d’orange,
      extracteur de jus,
      centrifugeuse,
      juicer,
      orange juicer,
      citrus press,
      عصارة,
      عصارات,
      معصرة,
      عصارة ليمون,
      عصارة برتقال,
      ماكينة العصير,
      3essara,
      3assara,
      3asara,
      assara,
      3essara limoun,
      makina 3asir,
      makina limoun,
    ]
- term: blender
  synonyms:
    [
      mixeur,
      mixer,
      mixeur à jus,
      smoothie maker,
      خلاط,
      خلاطات,
      خلاطة,
      بلندر,
      مولينكس,
      khellat,
      khallat,
      khalat,
      5ellat,
      khalata,
      moulinex,
    ]
- term: distributeur de jus
  synonyms:
    [
      fontaine à jus,
      refroidisseur de jus,
      distributeur de boissons,
      juice dispenser,
      drink dispenser,
      موزع عصير,
      مبرد عصير,
      موزع مشروبات,
    ]
- term: adoucisseur
  synonyms:
    [
      anticalcaire,
      filtre à eau,
      détartreur,
      water softener,
      softener,
      water filter,
      مزيل الكلس,
      منقي ماء,
      فلتر ماء,
      مصفاة ماء,
      كالكير,
      filtre lma,
      kalkir,
    ]
- term: pichet à lait
  synonyms:
    [pot à lait, pichet barista, milk jug, milk pitcher, إبريق حليب, غراف الحليب, ghorraf 7lib]
- term: tasseur
  synonyms: [tamper, presse-mouture, مكبس قهوة, تامبر, ضاغط القهوة]

# Furniture
- term: chaise
  synonyms:
    [
      siège,
      fauteuil,
      chair,
      seat,
      armchair,
      كرسي,
      كراسي,
      كراسا,
      كراسة,
      شيلية,
      شيليات,
      korsi,
      koursi,
      kursi,
      krasa,
      krassa,
      krasi,
      karasi,
      chilya,
      chelya,
    ]
- term: chaise de terrasse
  synonyms:
    [
      chaise de café,
      chaise de jardin,
      chaise d’extérieur,
      outdoor chair,
      patio chair,
      كراسي مقهى,
      كراسي القهوة,
      كراسي خارجية,
      krasa 9ahwa,
      krasa qahwa,
    ]
- term: chaise de restaurant
  synonyms: [chaise de salle, chaise d’intérieur, dining chair, كراسي مطعم, krasa resto]
- term: tabouret
  synonyms:
    [
      chaise haute,
      chaise de bar,
      siège de bar,
      stool,
      bar stool,
      كرسي عال,
      كرسي بار,
      طابوري,
      طابوريات,
      tabouri,
      tabori,
    ]
- term: table
  synonyms:
    [
      طاولة,
      طاولات,
      طبلة,
      طابلة,
      طبالي,
      طوابل,
      مائدة,
      موائد,
      ميدة,
      tabla,
      tebla,
      tbali,
      twabel,
      tawla,
      tawila,
      mida,
    ]
- term: table bistrot
  synonyms:
    [
      guéridon,
      table de café,
      table de terrasse,
      table ronde,
      bistro table,
      cafe table,
      طاولة مقهى,
      طبلة القهوة,
      طاولة مستديرة,
      tabla 9ahwa,
      tbali 9ahwa,
    ]
- term: table de restaurant
  synonyms: [table de salle, table à manger, dining table, restaurant table, طاولة مطعم, طاولة طعام]
- term: banquette
  synonyms:
    [
      canapé,
      sofa,
      banc,
      salon marocain,
      booth,
      bench,
      أريكة,
      أرائك,
      كنبة,
      سداري,
      سدادر,
      بانكيط,
      فوطوي,
      seddari,
      sedari,
      sdader,
      sdari,
    ]
- term: parasol
  synonyms:
    [
      ombrelle,
      ombrage,
      umbrella,
      sunshade,
      مظلة,
      مظلات,
      شمسية,
      باراسول,
      مضل,
      mdal,
      mdel,
      barasol,
      chamsiya,
    ]
- term: chauffage de terrasse
  synonyms:
    [
      parasol chauffant,
      champignon chauffant,
      chauffe-terrasse,
      radiateur,
      patio heater,
      heater,
      مدفأة,
      مدافئ,
      دفاية,
      شوفاج,
      chofaj,
      deffaya,
    ]
- term: table de travail
  synonyms:
    [
      plan de travail,
      table inox,
      table de préparation,
      table de cuisine,
      paillasse,
      work table,
      prep table,
      workbench,
      طاولة عمل,
      طاولة تحضير,
      طبلة إينوكس,
      بوطاجي,
      tabla inox,
      potaji,
    ]
- term: étagère
  synonyms:
    [
      rayonnage,
      rayon,
      rack,
      rangement,
      shelf,
      shelves,
      shelving,
      رف,
      رفوف,
      مرفع,
      مرافع,
      إيطاجير,
      rfouf,
      rfof,
      marfa3,
      itajir,
    ]
- term: chariot
  synonyms:
    [
      desserte roulante,
      table roulante,
      trolley,
      cart,
      عربة,
      عربات,
      شاريو,
      كروسة,
      charyo,
      chariyo,
      karrosa,
      kerrousa,
    ]

# Tableware
- term: assiette
  synonyms:
    [
      plat,
      plate,
      dish,
      صحن,
      صحون,
      طبق,
      أطباق,
      طبسيل,
      طبصيل,
      طباسل,
      طباصل,
      تبسيل,
      tebsil,
      tabsil,
      tbsil,
      tobsil,
      tbasel,
      tbassel,
      tbasl,
      tbasil,
    ]
- term: bol
  synonyms:
    [
      saladier,
      coupelle,
      ramequin,
      bowl,
      زلافة,
      زلايف,
      زلافات,
      جبانية,
      سلطانية,
      وعاء,
      zlafa,
      zlayf,
      zlayef,
      jebbania,
      jabaniya,
    ]
- term: tajine
  synonyms: [tagine, tajin, plat à tajine, طاجين, طاجن, طجين, طواجن, twajen, touajen, twajn]
- term: théière
  synonyms:
    [
      teapot,
      tea pot,
      براد,
      برارد,
      براريد,
      إبريق شاي,
      أباريق شاي,
      براد أتاي,
      berrad,
      barrad,
      berad,
      brad,
      brared,
      brard,
      berrad atay,
    ]
- term: verre
  synonyms:
    [
      glass,
      glasses,
      tumbler,
      verrerie,
      كأس,
      كاس,
      كؤوس,
      كيسان,
      كاسات,
      kas,
      kass,
      kissan,
      kisan,
      kissane,
      kisane,
    ]
- term: verre à thé
  synonyms:
    [
      tea glass,
      verre marocain,
      كأس شاي,
      كؤوس الشاي,
      كيسان أتاي,
      كاس أتاي,
      كيسان حياتي,
      kissan atay,
      kas atay,
      kissan 7yati,
    ]
- term: carafe
  synonyms:
    [
      pichet,
      broc,
      cruche,
      jug,
      pitcher,
      decanter,
      إبريق,
      أباريق,
      غراف,
      دورق,
      ghorraf,
      ghoraf,
      gherraf,
    ]
- term: tasse
  synonyms:
    [
      mug,
      sous-tasse,
      cup,
      coffee cup,
      فنجان,
      فناجين,
      فناجل,
      فنجال,
      طاسة,
      fenjan,
      finjan,
      fenjal,
      fnajel,
      tassa,
    ]
- term: couverts
  synonyms: [ménagère, argenterie, cutlery, flatware, silverware, أدوات المائدة, معالق وفراشط]
- term: fourchette
  synonyms: [fork, شوكة, شوك, شوكات, فرشيطة, فورشيطة, فراشط, forchita, fourchita, frachet]
- term: couteau
  synonyms: [knife, knives, سكين, سكاكين, موس, مواس, جنوي, mous, mouss, mwas, jenwi]
- term: cuillère
  synonyms:
    [
      cuiller,
      spoon,
      teaspoon,
      ملعقة,
      ملاعق,
      معلقة,
      معالق,
      m3el9a,
      m3al9a,
      ma3l9a,
      m3ale9,
      m3al9,
      maalka,
    ]
- term: plateau
  synonyms:
    [
      plateau limonadier,
      tray,
      serving tray,
      صينية,
      صواني,
      سينية,
      بلاطو,
      siniya,
      sinia,
      siniyya,
      swani,
      plato,
    ]
- term: chafing dish
  synonyms:
    [
      chauffe-plat,
      réchaud de buffet,
      chafer,
      buffet warmer,
      سخان بوفيه,
      سخانات بوفيه,
      حافظة طعام,
      شيفينغ,
    ]

# Washing and hygiene
- term: lave-vaisselle
  synonyms:
    [
      آلة غسل الأواني,
      آلة غسل الصحون,
      machine à vaisselle,
      machine à laver la vaisselle,
      laveuse,
      dishwasher,
      dish washer,
      غسالة أواني,
      غسالة صحون,
      غسالة أطباق,
      غسالة,
      غسالات,
      جلاية,
      ماكينة الماعن,
      ماكينة المواعن,
      غسالة الماعن,
      لافيسيل,
      makina lma3en,
      makina ma3en,
      makina mwa3en,
      ghassala,
      ghessala,
      lavisel,
    ]
- term: capot
  synonyms: [hood type, pass through, dôme, cloche relevable, غطاء علوي]
- term: frontal
  synonyms: [sous comptoir, encastrable, undercounter, front loading, باب أمامي]
- term: lave-verres
  synonyms:
    [
      lave-tasses,
      machine à verres,
      glasswasher,
      glass washer,
      غسالة كؤوس,
      غسالة أكواب,
      ماكينة الكيسان,
      makina kissan,
    ]
- term: plonge
  synonyms:
    [
      évier,
      bac de lavage,
      bac à vaisselle,
      sink,
      حوض غسيل,
      أحواض غسيل,
      مغسلة أواني,
      مجلى,
      بلونج,
      ليفيي,
      plonj,
      blonj,
      majla,
    ]
- term: lave-mains
  synonyms:
    [lavabo, vasque, hand basin, hand sink, washbasin, مغسلة, مغاسل, مغسلة يدين, لافابو, lavabou]
- term: poubelle
  synonyms:
    [
      bac à ordures,
      bac à déchets,
      corbeille,
      bin,
      trash can,
      dustbin,
      سلة مهملات,
      سلة نفايات,
      قمامة,
      حاوية نفايات,
      طارو,
      طارو الزبل,
      زبالة,
      بوبيل,
      taro,
      tarro,
      taro zbel,
      zbel,
    ]
- term: seau de lavage
  synonyms:
    [
      chariot de ménage,
      chariot de lavage,
      serpillière,
      balai,
      mop,
      mop bucket,
      bucket,
      سطل,
      سطولة,
      دلو,
      جفاف,
      ممسحة,
      كراطة,
      stal,
      stel,
      sttel,
      jeffaf,
      jaffaf,
      karrata,
    ]
- term: désinsectiseur
  synonyms:
    [
      tue-mouches,
      tue-insectes,
      anti-mouches,
      anti-moustiques,
      lampe uv,
      piège à mouches,
      insect killer,
      fly killer,
      bug zapper,
      صاعق حشرات,
      قاتل الحشرات,
      صاعق ذباب,
      دبان,
      ناموس,
      debban,
      dbban,
      namous,
    ]
- term: détergent
  synonyms:
    [lessive, produit de lavage, produit lave-vaisselle, منظف, منظفات, مواد التنظيف, مسحوق غسيل]
- term: liquide vaisselle
  synonyms:
    [
      produit vaisselle,
      savon vaisselle,
      liquide plonge,
      dish soap,
      washing up liquid,
      سائل الأواني,
      سائل غسيل الصحون,
      صابون الماعن,
      صابون الأواني,
      saboun lma3en,
      sabon ma3en,
    ]
- term: liquide de rinçage
  synonyms:
    [
      produit de rinçage,
      rinçant,
      brillanteur,
      rinse aid,
      سائل شطف,
      ملمع الأواني,
      مساعد الشطف,
      تشلال,
      tchlal,
    ]
- term: javel
  synonyms:
    [
      chlore,
      hypochlorite,
      eau de javelle,
      bleach,
      chlorine,
      جافيل,
      جافل,
      جفيل,
      ماء جافيل,
      كلور,
      مبيض,
      jafil,
      javil,
      jafel,
      jabil,
      lixiya,
    ]
- term: dégraissant
  synonyms:
    [
      décapant,
      dégraisseur,
      nettoyant four,
      anti-graisse,
      degreaser,
      oven cleaner,
      مزيل دهون,
      مزيل الشحوم,
      منظف أفران,
      مزيل ليدام,
      ديكريسان,
    ]
- term: savon
  synonyms:
    [
      gel lavant,
      savon liquide,
      soap,
      hand soap,
      hand wash,
      صابون,
      صابونة,
      صابون سائل,
      غسول اليدين,
      saboun,
      sabon,
      sabouna,
    ]
- term: désinfectant
  synonyms: [antibactérien, bactéricide, sanitizer, disinfectant, معقم, معقمات, مطهر, mo3a9im]

# Consumables
- term: gobelet
  synonyms:
    [
      verre jetable,
      verre en carton,
      tasse jetable,
      paper cup,
      disposable cup,
      takeaway cup,
      كوب,
      أكواب,
      أكواب ورقية,
      كؤوس ورقية,
      كيسان الكرطون,
      كاس كرطون,
      كوبلي,
      goblet,
      gobli,
      goubli,
      kissan carton,
      kissan karton,
    ]
- term: paille
  synonyms: [chalumeau à boire, straw, مصاصة, مصاصات, شفاطات عصير, شاليمو, قشة, باية, paya, massasa]
- term: serviette
  synonyms:
    [
      napkin,
      tissue,
      mouchoir,
      essuie-tout,
      منديل,
      مناديل,
      محارم,
      سربيتة,
      سربيتات,
      سيرفيت,
      كلينكس,
      serbita,
      srabet,
      sarbita,
      mendil,
      zif,
    ]
- term: boîte
  synonyms:
    [box, emballage, packaging, علبة, علب, بواطة, كرطونة, كراطن, bwata, boita, kartona, kraten]
- term: boîte à pizza
  synonyms:
    [
      carton à pizza,
      emballage pizza,
      pizza box,
      علب بيتزا,
      كرتون بيتزا,
      كرطونة بيتزا,
      kartona pizza,
    ]
- term: boîte à pâtisserie
  synonyms:
    [
      boîte à gâteau,
      boîte pâtissière,
      carton à gâteau,
      cake box,
      pastry box,
      علب حلويات,
      علب الحلوى,
      علبة كيك,
      bwata halwa,
    ]
- term: sac
  synonyms:
    [
      sachet,
      sac en papier,
      pochette,
      bag,
      paper bag,
      كيس,
      أكياس,
      ساشي,
      خنشة,
      ميكة,
      ميكات,
      sachi,
      khancha,
      mika,
    ]
- term: barquette
  synonyms:
    [
      ravier,
      plat jetable,
      boîte repas,
      foil tray,
      foil container,
      باركيط,
      باركيطات,
      صحون ألمنيوم,
      علب ألمنيوم,
      barkit,
      barkita,
    ]
- term: film alimentaire
  synonyms:
    [
      film étirable,
      film plastique,
      cellophane,
      cling film,
      plastic wrap,
      غشاء غذائي,
      بلاستيك غذائي,
      سلوفان,
      سولوفان,
      نايلون,
      solofan,
      silofan,
    ]
- term: papier aluminium
  synonyms:
    [
      papier alu,
      rouleau alu,
      foil,
      tin foil,
      aluminium foil,
      ورق ألمنيوم,
      ورق قصدير,
      بابيي ألومنيوم,
    ]
- term: gants
  synonyms: [glove, gloves, قفاز, قفازات, ليكات, صباعيات, كوانتي, ligat, ligate, lygat]

# Spare parts
- term: joint
  synonyms:
    [
      caoutchouc,
      garniture,
      étanchéité,
      gasket,
      seal,
      جوان,
      جوانات,
      حشية,
      مانع تسرب,
      كاوتشو,
      جلدة,
      jwan,
      jouan,
      kawatchou,
      jelda,
    ]
- term: joint de porte
  synonyms:
    [joint de frigo, joint de four, door gasket, door seal, جوان الباب, جلدة الثلاجة, jwan tellaja]
- term: joint de groupe
  synonyms:
    [
      joint de porte-filtre,
      joint de percolateur,
      joint machine à café,
      group gasket,
      group seal,
      جوان آلة القهوة,
    ]
- term: résistance
  synonyms:
    [
      élément chauffant,
      thermoplongeur,
      corps de chauffe,
      heating element,
      heater element,
      مقاومة,
      مقاومات,
      عنصر تسخين,
      ريزيستانس,
      رزيستانس,
      rizistans,
    ]
- term: thermostat
  synonyms:
    [
      régulateur,
      contrôleur de température,
      temperature controller,
      منظم حرارة,
      ترموستات,
      ثرموستات,
      طيرموسطا,
      termosta,
    ]
- term: pompe
  synonyms: [pump, مضخة, مضخات, بومبة, طرمبة, pompa, bomba, boumba]
- term: vidange
  synonyms: [évacuation, drain, تفريغ, تصريف]
- term: moteur
  synonyms: [motor, محرك, محركات, موطور, موتور, motour, moutour]
- term: ventilateur
  synonyms: [ventilo, turbine, fan, مروحة, مراوح, فرفارة, ferfara, farfara]
- term: meules
  synonyms:
    [fraises de moulin, lames de moulin, burr, burrs, أحجار مطحنة, شفرات مطحنة, حجرة الطحانة, 7ajra]
- term: brûleur
  synonyms: [bec de gaz, tête de brûleur, burner, شعلة, حراق, عين الغاز, راس البوطة, brilor]
- term: panier
  synonyms: [casier, basket, سلة, سلال, باني, pani]

# Qualifiers
- term: machine
  synonyms: [appareil, آلة, آلات, ماكينة, مكينة, ماكينات, جهاز, makina, makinat, machina, mkina]
- term: inox
  synonyms:
    [
      acier inoxydable,
      stainless,
      stainless steel,
      إينوكس,
      انوكس,
      ستانلس,
      ستيل,
      فولاذ مقاوم للصدأ,
      linox,
      inoks,
    ]
- term: gaz
  synonyms:
    [butane, propane, gpl, gas, lpg, غاز, بالغاز, كاز, بوطة, بوطا, بوتان, bota, bouta, buta, lgaz]
- term: électrique
  synonyms:
    [élec, électricité, electric, كهربائي, كهربائية, كهرباء, ضو, تريسينتي, daw, dow, trisinti]
- term: charbon
  synonyms: [braise, charcoal, فحم, فاخر, جمر, fakher, fa7em, lfakher]
- term: terrasse
  synonyms:
    [
      extérieur,
      jardin,
      outdoor,
      terrace,
      patio,
      garden,
      تيراس,
      تراس,
      طيراس,
      خارجي,
      حديقة,
      شرفة,
      tiras,
      teras,
    ]
- term: café
  synonyms: [coffee, kawa, caoua, قهوة, بن, 9ahwa, qahwa, kahwa, 9hwa, qhwa, l9ahwa, lqahwa, 9ehwa]
- term: thé
  synonyms: [tea, شاي, أتاي, تاي, atay, atai, attay, atey]
- term: jus
  synonyms: [juice, عصير, عصائر, 3asir, 3assir, assir]
- term: lait
  synonyms: [milk, حليب, 7lib, hlib, halib]
- term: eau
  synonyms: [water, ماء, مياه, lma]
- term: viande
  synonyms: [meat, kefta, لحم, لحوم, كفتة, l7em, lhem, l7am]
- term: poulet
  synonyms: [volaille, chicken, دجاج, djaj, djej, dajaj]
- term: légumes
  synonyms: [vegetable, خضر, خضار, خضرة, khodra, khoudra]
- term: pizza
  synonyms: [pizzeria, بيتزا, بيتزة, pitza, bitza]
- term: pâtisserie
  synonyms: [gâteau, pastry, cake, حلويات, حلوى, حلوة, halwa, 7alwa, 7elwa, halawiyat]
- term: boulangerie
  synonyms: [bakery, مخبزة, مخابز, makhbaza]
- term: réfrigéré
  synonyms: [frigorifique, refrigerated, chilled, مبردة]
- term: vitrée
  synonyms: [porte en verre, glass door, زجاجي, زجاجية, جاج, زاج, jaj, zaj]
- term: tropicalisé
  synonyms: [tropical, climat chaud, مناخ حار, استوائي]
- term: porte
  synonyms: [door, باب, أبواب, بيبان, bab, biban]
- term: bac
  synonyms: [cuve, tank, حوض, أحواض]
- term: feux
  synonyms: [foyers, burners, شعلات, عيون, عوافي, 3afya, 3inin]
- term: niveaux
  synonyms: [étages, levels, trays, مستويات, طوابق, طبقات]
- term: groupes
  synonyms: [bras, group, groups, رؤوس, دراع, درعان, dra3]
- term: levier
  synonyms: [lever, piston, ذراع]
- term: automatique
  synonyms: [auto, automatic, أوتوماتيكي, أوتوماتيكية, آلي, otomatik]
- term: compact
  synonyms: [petit, petite, mini, small, صغير, صغيرة, sghir, sghira]
- term: bois
  synonyms: [wood, wooden, خشب, خشبي, عود, khcheb, khchab, lkhcheb]
- term: fer forgé
  synonyms: [ferronnerie, wrought iron, حديد, حديد مطروق, 7did, hdid]
- term: polypropylène
  synonyms: [plastique, plastic, بلاستيك, بلاستيكي, plastik]
- term: tressée
  synonyms: [rotin, osier, rattan, wicker, خيزران, مضفور, روطان]
- term: aluminium
  synonyms: [alu, aluminum, ألمنيوم, ألومنيوم, الومينيوم]
- term: porcelaine
  synonyms: [porcelain, china, بورسلين, بورسلان, خزف, بديع, bdi3]
- term: carton
  synonyms: [cardboard, كرتون, كرطون, ورق مقوى, karton]
- term: papier
  synonyms: [paper, ورق, ورقي, ورقية, كاغيط, kaghit]
- term: zellige
  synonyms: [mosaïque, zelij, mosaic, زليج, zellij]
- term: beldi
  synonyms: [traditionnel, artisanal, traditional, بلدي, تقليدي, baldi]
- term: marocain
  synonyms: [moroccan, مغربي, مغربية, maghribi]
- term: ronde
  synonyms: [circulaire, round, دائري, مستدير, مدور, mdawer]
- term: pliante
  synonyms: [pliable, folding, قابل للطي]
- term: restaurant
  synonyms: [resto, مطعم, مطاعم, ريسطو, mat3am, risto]
- term: hôtel
  synonyms: [hôtellerie, فندق, فنادق, أوطيل, otil, fondo9]
- term: cuisine
  synonyms: [kitchen, مطبخ, مطابخ, كوزينة, kouzina, kozina, cuzina]
- term: traiteur
  synonyms: [caterer, catering, ممون حفلات, تريتور, tritour]
- term: jetables
  synonyms: [consommables, usage unique, disposable, مستهلكات]

# Hospitality sections
- term: conseil
  synonyms:
    [
      expert,
      expertise,
      consultant,
      consulting,
      accompagnement,
      audit,
      خبير,
      خبراء,
      استشارة,
      استشارات,
      مستشار,
      khabir,
      istichara,
    ]
- term: comptabilité
  synonyms:
    [
      comptable,
      fiduciaire,
      fiscalité,
      accountant,
      accounting,
      محاسب,
      محاسبة,
      كونطابل,
      mo7asib,
      kontabl,
    ]
- term: haccp
  synonyms:
    [onssa, sécurité alimentaire, agrément sanitaire, food safety, سلامة صحية, أونسا, سلامة الأغذية]
- term: formation
  synonyms: [cours, stage, training, course, تكوين, تدريب, دورة, takwin]
- term: installation
  synonyms:
    [
      pose,
      montage,
      installateur,
      mise en service,
      raccordement,
      install,
      تركيب,
      tarkib,
      terkib,
      rekkeb,
    ]
- term: dépannage
  synonyms:
    [
      réparation,
      réparateur,
      sav,
      service après-vente,
      panne,
      technicien,
      repair,
      after-sales,
      إصلاح,
      تصليح,
      عطل,
      تقني,
      خدمة ما بعد البيع,
      isla7,
      tasli7,
      sla7,
      m3ellem,
    ]
- term: entretien
  synonyms: [maintenance, révision, servicing, صيانة, siyana]
- term: frigoriste
  synonyms:
    [
      technicien froid,
      réparation frigo,
      refrigeration engineer,
      تقني تبريد,
      فريكوريست,
      إصلاح الثلاجات,
    ]
- term: travaux
  synonyms:
    [
      construction,
      chantier,
      bâtiment,
      entrepreneur,
      maçon,
      rénovation,
      building,
      renovation works,
      بناء,
      أشغال,
      ترميم,
      مقاول,
      bni,
      bnay,
      benni,
      achghal,
    ]
- term: aménagement
  synonyms:
    [agencement, décoration, déco, architecte, design, fit-out, تهيئة, ديكور, تصميم, مهندس, dikor]
- term: location
  synonyms:
    [
      louer,
      à louer,
      loueur,
      rental,
      rent,
      hire,
      كراء,
      للكراء,
      إيجار,
      تأجير,
      استئجار,
      kra,
      lkra,
      kira,
      kraa,
      nekri,
    ]
- term: financement
  synonyms:
    [
      crédit,
      prêt,
      emprunt,
      facilités de paiement,
      financing,
      finance,
      loan,
      تمويل,
      قرض,
      قروض,
      سلف,
      كريدي,
      تقسيط,
      tamwil,
      kridi,
      salaf,
      9ard,
    ]
- term: crédit-bail
  synonyms: [leasing, lease, location avec option d’achat, ليزينغ, إيجار تمويلي]
- term: mourabaha
  synonyms:
    [murabaha, finance participative, financement islamique, مرابحة, تمويل تشاركي, تمويل إسلامي]
- term: franchise
  synonyms:
    [
      franchiseur,
      enseigne,
      licence de marque,
      franchising,
      امتياز,
      امتياز تجاري,
      فرانشيز,
      فرنشايز,
      علامة تجارية,
    ]
- term: emploi
  synonyms:
    [
      recrutement,
      travail,
      poste,
      embauche,
      job,
      jobs,
      hiring,
      staff,
      personnel,
      وظيفة,
      وظائف,
      شغل,
      تشغيل,
      توظيف,
      خدمة,
      فرصة عمل,
      khedma,
      khdma,
      5edma,
      choghl,
    ]
- term: cuisinier
  synonyms: [chef, cuistot, commis, cook, طاه, طهاة, شاف, طباخين, tebbakh, tabakh, kwizini]
- term: serveur
  synonyms:
    [serveuse, garçon, chef de rang, waiter, waitress, نادل, نادلة, سرباي, كارسون, serbay, garson]
- term: barista
  synonyms: [barman, cafetier, باريستا, قهواجي, بارمان, 9ahwaji, qahwaji]
- term: pâtissier
  synonyms: [pastry chef, حلواني, باتيسي, 7alwani, halwani]
- term: à vendre
  synonyms: [vente, cession, à céder, reprise, for sale, للبيع, بيع, تفويت, lbi3, lilbay3, bi3]
- term: fonds de commerce
  synonyms:
    [
      pas-de-porte,
      droit au bail,
      local commercial,
      affaire,
      business for sale,
      أصل تجاري,
      ساروت,
      محل,
      محل تجاري,
      sarout,
      saroute,
      ma7al,
    ]
- term: occasion
  synonyms:
    [
      seconde main,
      usagé,
      reconditionné,
      déstockage,
      used,
      second hand,
      refurbished,
      مستعمل,
      مستعملة,
      أوكازيون,
      بالي,
      خردة,
      جوطية,
      mosta3mal,
      mousta3mal,
      okazyon,
      bali,
      joutia,
    ]
- term: concept
  synonyms:
    [opportunité, projet, idée, opportunity, فرصة, فرص, مشروع, مشاريع, فكرة, machrou3, forsa]
- term: associé
  synonyms:
    [
      partenaire,
      partenariat,
      investisseur,
      investissement,
      partner,
      investor,
      شريك,
      شراكة,
      مستثمر,
      استثمار,
      chrik,
      charik,
    ]
- term: gérance
  synonyms: [gérance libre, gérant, exploitation, تسيير, تسيير حر, مسير, tasyir]
- term: riad
  synonyms: [maison d’hôtes, guesthouse, رياض, دار ضيافة, ryad, riyad]
- term: food truck
  synonyms: [camion snack, camion restaurant, شاحنة طعام, عربة أكل, فود تراك]
